export const store = {
  writeFailed: 'That change was not saved. Free some storage and try again.',
  unnamedMember: 'Player',
  formerMember: 'Former member',
  refusals: {
    INVALID: 'That change is not valid, so it was not saved.',
    FORBIDDEN: 'Only the owner of the world can do that.',
    GONE: 'That was deleted or moved, so your change was not saved.',
    LIST_LIMIT: 'A world can hold up to {{listsPerWorld, number}} lists.',
    LINE_LIMIT: 'A list can hold up to {{linesPerList, number}} lines.',
    AMOUNT_LIMIT: 'That is too much: a target can be up to {{amount, number}}.',
    NOT_A_MEMBER: 'That player is no longer in this world.',
    STORAGE_LIMIT: 'Storage can hold up to {{storageItemsPerWorld, number}} kinds of item.',
    CHOICE_LIMIT: 'A world can remember up to {{choicesPerWorld, number}} choices.',
    JOB_LIMIT: 'A world can hold up to {{jobsPerWorld, number}} jobs, finished ones included.',
    HISTORY_LIMIT: 'Too much has been logged to that item since. Enter it again.',
  },
  notices: {
    LINE_REMOVED_one:
      'A friend removed a line that you changed. Your amounts return if you restore it in Activity or request it again.',
    LINE_REMOVED_other:
      '{{count, number}} of your changes went to lines that a friend removed. Restore them in Activity, or request them again.',
    LIST_DELETED_one:
      'A friend deleted a list that you logged to. Restore it in Activity to keep your amount.',
    LIST_DELETED_other:
      '{{count, number}} of your entries went to lists that a friend deleted. Restore them in Activity.',
    UNSEEN_AMOUNTS_one:
      'A friend had logged more to the line that you removed. You can restore it in Activity.',
    UNSEEN_AMOUNTS_other:
      'Friends had logged more to {{count, number}} lines that you removed. You can restore them in Activity.',
    SPARE_SHORT_one: 'A friend used those spare items first, so your line got fewer.',
    SPARE_SHORT_other:
      'A friend used those spare items first, so {{count, number}} lines got fewer.',
    GAME_CONFLICT:
      'Your change of mods or game version did not fit a friend’s. Check the world’s settings.',
    UNDO_CONFLICT: 'A friend has changed that since, so not all of it could be undone.',
    gameVersionChanged: '“{{name}}” is now on game version {{gameVersion}}.',
    loggedLineRemoved:
      'A friend removed a line of “{{name}}” before seeing your amount. You can restore it in Activity.',
    loggedListDeleted:
      '“{{name}}”, which you had logged to, was deleted. You can restore it in Activity.',
    gone_one: 'Your change was undone: its list or line was deleted.',
    gone_other: '{{count, number}} changes were undone: their list or line was deleted.',
    refused_one: 'Your change was undone. {{reason}}',
    refused_other: '{{count, number}} changes were undone. {{reason}}',
  },
} as const;
