import type { LazyRoute } from '../features/navigation/index.ts';

/** The screens that every tab's stack can open. On the web, each `import()` is a chunk. */
export const LAZY_ROUTES: readonly LazyRoute[] = [
  {
    name: 'WorldHome',
    path: 'worlds/:worldId',
    loadScreen: async () =>
      (await import('../screens/world-home/WorldHomeScreen.tsx')).WorldHomeScreen,
  },
  {
    name: 'WorldSettings',
    path: 'worlds/:worldId/settings',
    loadScreen: async () =>
      (await import('../screens/world-settings/WorldSettingsScreen.tsx')).WorldSettingsScreen,
  },
  {
    name: 'ListDetail',
    path: 'worlds/:worldId/lists/:listId',
    loadScreen: async () =>
      (await import('../screens/list-detail/ListDetailScreen.tsx')).ListDetailScreen,
  },
  {
    name: 'Village',
    path: 'worlds/:worldId/totals',
    loadScreen: async () => (await import('../screens/village/VillageScreen.tsx')).VillageScreen,
  },
  {
    name: 'Activity',
    path: 'worlds/:worldId/activity',
    loadScreen: async () => (await import('../screens/activity/ActivityScreen.tsx')).ActivityScreen,
  },
  {
    name: 'Contributions',
    path: 'worlds/:worldId/contributions',
    loadScreen: async () =>
      (await import('../screens/contributions/ContributionsScreen.tsx')).ContributionsScreen,
  },
  {
    name: 'Member',
    path: 'worlds/:worldId/members/:memberId',
    loadScreen: async () => (await import('../screens/member/MemberScreen.tsx')).MemberScreen,
  },
  {
    name: 'WorldCatalog',
    path: 'worlds/:worldId/catalog',
    loadScreen: async () =>
      (await import('../screens/catalog/CatalogScreen.tsx')).WorldCatalogScreen,
  },
  {
    name: 'ItemDetail',
    path: 'items/:itemId',
    loadScreen: async () =>
      (await import('../screens/item-detail/ItemDetailScreen.tsx')).ItemDetailScreen,
  },
  {
    name: 'GuideList',
    path: 'guides',
    loadScreen: async () => (await import('./guide-screens.ts')).GuideListScreen,
  },
  {
    name: 'GuideReader',
    path: 'guides/:guideId',
    loadScreen: async () => (await import('./guide-screens.ts')).GuideReaderScreen,
  },
  {
    name: 'ImportList',
    path: 'worlds/:worldId/import',
    loadScreen: async () =>
      (await import('../screens/import-list/ImportListScreen.tsx')).ImportListScreen,
  },
  {
    name: 'Storage',
    path: 'worlds/:worldId/storage',
    loadScreen: async () => (await import('../screens/storage/StorageScreen.tsx')).StorageScreen,
  },
  {
    name: 'StorageImport',
    path: 'worlds/:worldId/storage/import',
    loadScreen: async () =>
      (await import('../screens/storage-import/StorageImportScreen.tsx')).StorageImportScreen,
  },
  {
    name: 'Backup',
    path: 'backup',
    loadScreen: async () => (await import('../screens/backup/BackupScreen.tsx')).BackupScreen,
  },
  {
    name: 'Share',
    path: 'worlds/:worldId/share',
    loadScreen: async () => (await import('../screens/share/ShareScreen.tsx')).ShareScreen,
  },
  {
    name: 'Join',
    path: 'join/:code?',
    loadScreen: async () => (await import('../screens/join/JoinScreen.tsx')).JoinScreen,
  },
  {
    name: 'About',
    path: 'about',
    loadScreen: async () => (await import('../screens/about/AboutScreen.tsx')).AboutScreen,
  },
  {
    name: 'Licenses',
    path: 'licenses',
    loadScreen: async () => (await import('../screens/licenses/LicensesScreen.tsx')).LicensesScreen,
  },
];
