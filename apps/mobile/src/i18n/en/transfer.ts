export const transfer = {
  importTitle: 'Import a list',
  updateTitle: 'Update list',
  backupTitle: 'Backup',
  lineCount_one: '{{count, number}} line',
  lineCount_other: '{{count, number}} lines',
  source: {
    chooseFile: 'Choose a file',
    dropFile: 'Drop it here',
    fileHint: 'Text, CSV or JSON, up to 5 MB',
    fileHintWithDrop: 'Or drop one here. Text, CSV or JSON, up to 5 MB.',
    textLabel: 'Or paste a list',
    textPlaceholder: '64 stone\nglass x200\n3 stacks + 12 oak planks\n2 sb cobblestone',
    preview: 'Preview',
    previewAnyway: 'Preview anyway',
    tipsTitle: 'What works',
    litematica: {
      title: 'Litematica and other tools',
      description:
        'Open Material List and choose “Write to file”. The table, CSV and JSON all work, as do WorldEdit’s //distr and map art lists.',
    },
    spreadsheet: {
      title: 'A spreadsheet',
      description: 'Copy the item and amount columns, or save the sheet as CSV.',
    },
    typed: {
      title: 'A note or a chat message',
      description:
        'A list or a sentence, in English or Spanish. Stacks and shulker boxes (sb) are counted for you.',
    },
  },
  refusals: {
    tooLarge: {
      title: 'This is over 5 MB',
      message:
        'Even a huge build’s list is far smaller. Check that you chose the material list, or split it.',
    },
    tooManyRows: {
      title: 'This list is too long',
      message: 'It has more than {{maxRows, number}} rows. Split it and import each part.',
    },
    schematic: {
      title: 'This is a schematic, not its material list',
      message:
        'Load it in Litematica, open Material List and choose “Write to file”. Then import that file.',
    },
    workbook: {
      title: 'This is a spreadsheet workbook',
      message: 'Copy its rows and paste them below, or save it as CSV UTF-8.',
    },
    notText: {
      title: 'This is not plain text',
      message: 'Paste the list instead, or save it as UTF-8 text or CSV UTF-8.',
    },
    invalidJson: {
      title: 'This JSON is damaged',
      message:
        'It is cut short, or has a comment or a stray comma. Export it again, or paste all of it.',
    },
    unknownJson: {
      title: 'This JSON is not a material list',
      message: 'Export the list from Litematica. If this is a backup, restore it from Settings.',
    },
    noRows: {
      title: 'There are no materials here',
      message: 'Each row needs an item and an amount, such as “64 stone”.',
    },
    otherLanguage: {
      title: 'This list seems to be in another language',
      message:
        'Its names are in none of the 14 game languages that the app reads. Switch the game to English and export again, or export as JSON, which works in any language.',
    },
    unreadable: {
      title: 'The file could not be opened',
      message: 'Check that it is on this device and try again, or paste its text.',
    },
  },
  preview: {
    name: 'List name',
    defaultName: 'Imported list',
    create: 'Create list',
    add: 'Add to list',
    update: 'Update list',
    updated: 'List updated',
    imported: '{{name}} imported',
    nothingToImport: 'Every row is skipped, so there is nothing to import.',
    namesakeList: 'This world already has a list with this name.',
    updateNamesake: 'Update that list instead',
    keepsProgress: 'Targets follow the file. What is already collected stays.',
    removesProgress:
      'Targets follow the file. Removed lines take their progress, notes and jobs with them. Undo brings them back.',
    ingredientList: 'This export holds raw ingredients, not the build’s blocks.',
    packDisabled_one: '{{count, number}} item is from {{pack}}, which is off in this world.',
    packDisabled_other: '{{count, number}} items are from {{pack}}, which is off in this world.',
    enablePack: 'Turn on {{pack}}',
    packNeedsVersion_one:
      '{{count, number}} item is from {{pack}}, which has no catalog for {{gameVersion}}.',
    packNeedsVersion_other:
      '{{count, number}} items are from {{pack}}, which has no catalog for {{gameVersion}}.',
    enablePackAndSwitch: 'Turn on {{pack}} and use {{gameVersion}}',
    linesLeaveVersion_one:
      '{{count, number}} line of this world’s lists is not in {{gameVersion}}. It stays, marked.',
    linesLeaveVersion_other:
      '{{count, number}} lines of this world’s lists are not in {{gameVersion}}. They stay, marked.',
    packOnSave: 'The world changes only when you save.',
    packUnavailable_one:
      '{{count, number}} item is from {{pack}}, which shares no game version with this world’s mods.',
    packUnavailable_other:
      '{{count, number}} items are from {{pack}}, which shares no game version with this world’s mods.',
    notInVersion_one: '{{count, number}} item is not in {{gameVersion}}. It is added and marked.',
    notInVersion_other:
      '{{count, number}} items are not in {{gameVersion}}. They are added and marked.',
    unknown_one: '{{count, number}} item is not in the catalog. It is kept under its id.',
    unknown_other: '{{count, number}} items are not in the catalog. They are kept under their ids.',
  },
  questions: {
    amountColumns: 'Which is the amount needed?',
    progressColumns: 'Which is the progress?',
    meaning: 'What does “{{column}}” count?',
    unit: 'What is “{{column}}” counted in?',
    separator: 'Does the point or comma mark decimals?',
    example: 'For example: {{row}}',
    inThatRow: '{{cells}} in that row',
    column: 'Column {{number}}',
    answerFirst: 'Answer the question first.',
    options: {
      held: 'What we have',
      missing: 'What is still missing',
      ignored: 'Something else: leave it out',
      items: 'Single items',
      stack: 'Stacks',
      sb: 'Shulker boxes',
      dc: 'Double chests',
      decimals: 'Yes: 1.500 is one and a half',
      thousands: 'No: 1.500 is fifteen hundred',
    },
  },
  options: {
    isRemainder: 'These amounts are what is still missing',
    isRemainderHint: 'The targets stay as they are',
    takesProgress: 'Take progress from the file',
    countsPlaced: 'Count placed blocks as collected',
    countsInventory: 'Count the inventory as collected',
    removesAbsent: 'Remove lines that are not in the file',
  },
  sections: {
    toCheck: 'Check these',
    remembered: 'As answered before',
    matched: 'Matched',
    changed: 'New target',
    ahead: 'Further along in the file',
    added: 'New lines',
    absent: 'Not in the file',
    unchanged: 'Unchanged',
  },
  row: {
    collected_one: '{{count, number}} collected',
    collected_other: '{{count, number}} collected',
    previousAmount: 'was {{amount, number}}',
    inFile: '{{amount, number}} in the file',
    writtenAs: 'For “{{name}}”',
    noMatch: 'No exact match.',
    ambiguousAmount: 'The amount could be read in more than one way.',
    severalMatches: 'This could be several items.',
    useSuggestion: 'Use {{name}}',
    keepAsCustom: 'Keep as custom',
    fix: 'Fix',
    skip: 'Skip',
    skipped: 'Skipped',
  },
  editor: {
    title: 'Edit row',
    amount: 'Amount',
    amountPlaceholder: '200, or 3 stacks + 8',
    search: 'Search items',
    chooseItem: 'Choose an item below.',
    noResults: 'No items match. Try fewer words.',
  },
  unresolved: {
    title_one: '{{count, number}} row still needs a decision',
    title_other: '{{count, number}} rows still need a decision',
    subtitle: 'Decide here, or close this to go row by row.',
    keep_one: 'Keep {{count, number}} as a custom item',
    keep_other: 'Keep {{count, number}} as custom items',
    keepDescription: 'With the name as written, and no recipes',
    skip_one: 'Skip {{count, number}} row',
    skip_other: 'Skip {{count, number}} rows',
  },
  export: {
    title: 'Share what is missing',
    share: {
      title: 'Send as text',
      description: 'To a chat or another app',
    },
    csv: {
      title: 'CSV file',
      description: 'For a spreadsheet',
    },
    json: {
      title: 'Litematica JSON file',
      description: 'A custom material list for the mod',
    },
    failed: 'That did not work. Try again, or choose another format.',
    nothingMissing: 'No materials are missing from this list.',
  },
  backup: {
    title: 'Back up',
    worldCount_one: '{{count, number}} world',
    worldCount_other: '{{count, number}} worlds',
    favoriteCount_one: '{{count, number}} favorite',
    favoriteCount_other: '{{count, number}} favorites',
    description:
      'One file with every list, its progress and activity, and your favorites. Keep it safe, or open it on another device. No account is needed.',
    empty: 'There is nothing to back up yet. Create a world or star an item first.',
    save: 'Save a backup',
    failed: 'The backup could not be saved. Check that there is free space and try again.',
  },
  restore: {
    title: 'Restore',
    caption: 'Never overwrites anything',
    description: 'The worlds you pick from a backup are added beside the ones you have.',
    chooseFile: 'Choose a backup',
    sheetTitle: 'Backup of {{date}}',
    listCount_one: '{{count, number}} list',
    listCount_other: '{{count, number}} lists',
    alreadyHere: 'already here, so this adds a copy',
    explanation:
      'Favorites are added to yours. A world that was shared comes back as your own copy, which does not sync.',
    confirm: 'Restore',
    copyName: '{{name}} (restored)',
    restoredWorlds_one: '{{count, number}} world restored',
    restoredWorlds_other: '{{count, number}} worlds restored',
    restoredFavorites: 'Favorites restored',
    refusals: {
      tooLarge:
        'This file is over {{maxMegabytes}} MB, which is more than the app can restore. Check that it is the backup.',
      notBackup:
        'This is not a Village Planner backup. To bring in a material list, open a world and import it there.',
      newerVersion: 'A newer version of the app made this backup. Update the app, then try again.',
      damaged:
        'This backup is damaged, so nothing was restored. Copy it again from the other device.',
      unreadable: 'The file could not be opened. Check that it is on this device and try again.',
    },
  },
} as const;
