export const store = {
  writeFailed: 'That change was not saved. Free some storage and try again.',
  unnamedMember: 'Player',
  formerMember: 'Former member',
  refusals: {
    INVALID: 'That change is not valid, so it was not saved.',
    FORBIDDEN: 'Only the owner of the world can do that.',
    GONE: 'That was deleted, so your change was not saved.',
    LIST_LIMIT: 'A world can hold up to {{listsPerWorld, number}} lists.',
    LINE_LIMIT: 'A list can hold up to {{linesPerList, number}} lines.',
    AMOUNT_LIMIT: 'That is too much: a target can be up to {{amount, number}}.',
  },
} as const;
