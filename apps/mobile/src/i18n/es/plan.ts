import type { plan as english } from '../en/plan.ts';
import type { Translation } from './translation.ts';

export const plan: Translation<typeof english> = {
  sections: {
    material: 'Materias primas',
    fuel: 'Combustible',
    substance: 'Fluidos y energía',
    tool: 'Herramientas que conservas',
    take: 'Tomar del almacén',
    station: 'Estaciones',
    leftover: 'Sobrantes',
  },
  toGather: '{{amount}}, por reunir. Anotar una cantidad de {{item}}',
  howToGet: 'Cómo conseguir {{item}}',
  purpose: {
    goal: 'En la lista',
    ingredient: 'Para {{goals}}',
    twoGoals: '{{first}}, {{second}}',
    manyGoals: '{{first}} y {{amount, number}} más',
  },
  alternatives_one: '{{count, number}} alternativa',
  alternatives_other: '{{count, number}} alternativas',
  any: {
    log: 'Cualquier tronco',
    planks: 'Cualquier tablón',
    wool: 'Cualquier lana',
    cobblestone: 'Cualquier roca',
  },
  take: { button: 'Tomar {{amount, number}}', done: 'Tomaste {{amount, number}} de {{item}}' },
  step: {
    runs_one: '{{count, number}} vez',
    runs_other: '{{count, number}} veces',
    aboutRuns_one: '{{count, number}} vez, de media',
    aboutRuns_other: 'Unas {{count, number}} veces',
    ready: 'Ya se puede',
    partlyReady_one: 'Da para {{count, number}} vez',
    partlyReady_other: 'Da para {{count, number}} veces',
    waiting: 'Aún no se puede',
    done: 'Hecho',
    logReady: 'Anotar {{amount, number}}',
    logged: 'Fabricaste {{amount, number}} de {{item}}',
    awaits: 'Fabrica antes: {{station}}.',
    kept: 'se conserva',
    byProduct: 'También da {{item}}',
    refills: 'Rellena los mismos recipientes según los vacíen los pasos siguientes.',
    substance: 'Anota el paso que lo usa.',
  },
  stonecutter: {
    title: 'Preferir el cortapiedras',
    subtitle: 'Ahorra bloques en las listas de este mundo',
  },
  choice: {
    scope: 'Se aplica a todas las listas de este mundo',
    source: 'Cómo conseguirlo',
    members: 'Usar otra cosa',
    gather: 'Lo reuniré yo',
    default: 'Predeterminado',
    makes: 'Da {{amount}}',
    makesAbout: 'Da {{amount}} de media',
    automatic: 'Automático',
    automaticHint: 'Sigue lo que ya usa la lista.',
    cycle:
      'Lo reúnes porque su receta necesita algo que se fabrica con él. Para volver a fabricarlo, cambia en Fabricar cómo consigues ese objeto.',
    notPlanned: 'El plan no fabrica esto. Para contar también sus materiales, añádelo a la lista.',
    viewItem: 'Recetas y usos',
  },
  empty: {
    gather: {
      title: 'No queda nada por reunir',
      message: 'Añade objetos a la lista para ver las materias primas que necesitan.',
    },
    craft: {
      title: 'No hay nada que fabricar',
      message: 'Añade objetos con receta para ver sus pasos en orden.',
    },
    noMatch: { title: 'Nada del plan coincide', message: 'Prueba con otro nombre.' },
  },
};
