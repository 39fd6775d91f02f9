import type { totals as english } from '../en/totals.ts';
import type { Translation } from './translation.ts';

export const totals: Translation<typeof english> = {
  title: 'Totales del mundo',
  views: { items: 'Objetos', members: 'Aportaciones' },
  inThisWorld: 'En este mundo',
  held: 'Hay {{have, number}} de {{target, number}}',
  stillNeeded: 'por reunir',
  listCount_one: '{{count, number}} lista',
  listCount_other: '{{count, number}} listas',
  noItems: {
    title: 'Aún no hay materiales',
    message: 'Pide objetos en una lista y se sumarán aquí.',
  },
  lastWeek: 'Últimos 7 días',
  allTime: 'Desde el principio',
  noContributions: 'Aún no hay nada anotado. Anota una cantidad en una lista para empezar.',
  itemCount_one: '{{count, number}} objeto',
  itemCount_other: '{{count, number}} objetos',
  taskCount_one: '{{count, number}} tarea',
  taskCount_other: '{{count, number}} tareas',
};
