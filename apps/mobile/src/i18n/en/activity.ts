export const activity = {
  title: 'Activity',
  linkHint: 'Who collected what, and when',
  filters: { label: 'Activity to show', all: 'All', completed: 'Completed goals' },
  collected_one: '+{{amount, number}} {{itemName}}',
  collected_other: '+{{amount, number}} {{itemName}} ({{count, number}} entries)',
  setTotal: '{{itemName}}: {{amount, number}} held',
  setMissing_one: '{{itemName}}: {{count, number}} missing',
  setMissing_other: '{{itemName}}: {{count, number}} missing',
  markedDone: '{{itemName}} marked done',
  completed: '{{itemName}} complete',
  taskDone: 'task done',
  stock: 'for crafting',
  listCount_one: '{{count, number}} list',
  listCount_other: '{{count, number}} lists',
  empty: {
    all: {
      title: 'No activity yet',
      message: 'Log an amount or tick a task in any list, and it shows up here.',
    },
    completed: {
      title: 'No completed goals yet',
      message: 'Lines that reach their target and finished tasks show up here.',
    },
  },
} as const;
