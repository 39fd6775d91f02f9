export const settings = {
  language: { title: 'Language', system: 'System', en: 'English', es: 'Español' },
  lists: {
    title: 'Lists',
    keepAwake: 'Keep the screen awake',
    keepAwakeHint: 'While a list is open',
    compactRows: 'Compact rows',
    compactRowsHint: 'Fit more lines on the screen',
  },
  backup: 'Back up and restore',
  backupHint: 'Your worlds and favorites in one file',
  disclaimer:
    'Village Planner is an unofficial companion for Minecraft: Java Edition. It is not approved by or associated with Mojang or Microsoft.',
  about: {
    title: 'About',
    hint: 'Packs, versions and credits',
    scope: 'It installs no mods, and never reads your saves, inventory or server.',
    packs: 'Items and recipes come from',
    authors: 'By {{author}}, with contributors and translators',
    ownTerms: 'under its own terms',
    linkFailed: 'The page could not be opened.',
    artAndTranslations: 'Pictures and translations',
    art: 'The base game’s icons belong to Mojang and come from the minecraft-textures package. Mod icons and guide pictures are our own drawings. Interface icons are from Lucide.',
    translations:
      'Spanish item names are the work of each pack’s translators. Where a pack has none, the name is model-translated, and the one that the game shows appears under it.',
  },
} as const;
