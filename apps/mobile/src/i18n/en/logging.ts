export const logging = {
  markDone: 'Mark done',
  complete: 'Complete',
  enterAmount: '{{fraction}}, enter an amount of {{item}}',
  left_one: '{{count, number}} left',
  left_other: '{{count, number}} left',
  extra_one: '{{count, number}} extra',
  extra_other: '{{count, number}} extra',
  sheet: {
    mode: 'What the amount means',
    modes: { collected: 'Collected', total: 'Total held', missing: 'Missing' },
    hints: {
      collected: 'Adds to what is already held.',
      total: 'Replaces the amount held.',
      missing: 'Sets how many are still needed.',
    },
    amount: 'Amount',
    addStack: '+ stack',
    addShulkerBox: '+ shulker box',
    after: 'After this entry',
  },
  logged: {
    collected: '+{{amount, number}} {{item}}',
    total: '{{item}}: {{amount, number}} held',
    missing: '{{item}}: {{amount, number}} missing',
    done: '{{item}} marked done',
  },
  undone: 'Undone: {{change}}',
} as const;
