import type { activity as english } from '../en/activity.ts';
import type { Translation } from './translation.ts';

export const activity: Translation<typeof english> = {
  title: 'Actividad',
  linkHint: 'Quién reunió qué, y cuándo',
  filters: { label: 'Actividad que se muestra', all: 'Todo', completed: 'Metas cumplidas' },
  collected_one: '+{{amount, number}} {{itemName}}',
  collected_other: '+{{amount, number}} {{itemName}} ({{count, number}} registros)',
  setTotal: '{{itemName}}: {{amount, number}} en total',
  setMissing_one: '{{itemName}}: falta {{count, number}}',
  setMissing_other: '{{itemName}}: faltan {{count, number}}',
  markedDone: '{{itemName}}: se marcó «Listo»',
  completed: '{{itemName}}: meta cumplida',
  taskDone: 'tarea hecha',
  stock: 'para fabricar',
  listCount_one: '{{count, number}} lista',
  listCount_other: '{{count, number}} listas',
  empty: {
    all: {
      title: 'Aún no hay actividad',
      message: 'Anota una cantidad o marca una tarea en cualquier lista y aparecerá aquí.',
    },
    completed: {
      title: 'Aún no hay metas cumplidas',
      message: 'Aquí aparecen las líneas que alcanzan su meta y las tareas terminadas.',
    },
  },
};
