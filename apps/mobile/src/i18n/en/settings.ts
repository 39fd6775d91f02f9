export const settings = {
  language: { title: 'Language', system: 'System', en: 'English', es: 'Español' },
  lists: {
    title: 'Lists',
    keepAwake: 'Keep the screen awake',
    keepAwakeHint: 'While a list is open',
  },
  backup: 'Back up and restore',
  backupHint: 'Your worlds and favorites in one file',
  disclaimer:
    'Village Planner is an unofficial companion for Minecraft: Java Edition. It is not approved by or associated with Mojang or Microsoft.',
  linkFailed: 'The page could not be opened.',
  credentialRevoked:
    'You were signed out, because this app is no longer connected to your Apple account.',
  legal: {
    title: 'Help and privacy',
    support: 'Contact us',
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    'delete-account': 'How to delete your data',
    signInTerms:
      'Other members see your name and what you write. By continuing you accept the terms, which allow no abuse or offensive content.',
  },
  report: {
    action: 'Report a member or this world',
    title: 'What do you want to report?',
    hint: 'The other members are not told.',
    world: 'This world',
  },
  monitoring: {
    title: 'Send crash reports',
    hint: 'A change takes full effect the next time the app starts',
    question: 'Send crash reports?',
    explanation:
      'They help us fix problems. Our provider, Embrace, gets errors, timings, when you use the app, your device model and approximate region, and a random id. We attach no names, notes or lists. You can change this in Settings.',
    allow: 'Send reports',
    decline: 'Don’t send',
  },
  eviction: {
    badge: 'At risk',
    notice: 'Your browser may erase this world',
    title: 'Keep this world safe',
    reason: {
      safari:
        'It exists only in this browser, which erases it after seven days without a visit. One of these is enough.',
      other:
        'It exists only in this browser, which may erase it when space runs low. One of these is enough.',
    },
    share: 'Keep it on the server',
    shareHint: 'Sign in and share it. You don’t have to invite anyone.',
    backUp: 'Back it up to a file',
    backUpHint: 'We remind you again in two weeks.',
    install: 'Install the app',
    installHint: {
      safari:
        'Back up first, because the installed app starts empty. Choose Add to Home Screen (Add to Dock on a Mac) in the browser’s Share menu, and restore the file there.',
      other:
        'Choose Install or Add to Home screen in the browser’s menu, then open the app from its icon.',
    },
  },
  about: {
    title: 'About',
    hint: 'Packs, versions and credits',
    scope: 'It installs no mods, and never reads your saves, inventory or server.',
    packs: 'Items and recipes come from',
    authors: 'By {{author}}, with contributors and translators',
    ownTerms: 'under its own terms',
    software: 'Software',
    licenses: 'Open-source licenses',
    artAndTranslations: 'Pictures and translations',
    art: 'The base game’s icons belong to Mojang and come from the minecraft-textures package. Mod icons and guide pictures are our own drawings. Interface icons are from Lucide.',
    translations:
      'Spanish item names are the work of each pack’s translators. Where a pack has none, the name is model-translated, and the one that the game shows appears under it.',
  },
} as const;
