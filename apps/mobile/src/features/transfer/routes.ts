import type { FeatureRoute } from '../../navigation/index.ts';

export const transferRoutes: FeatureRoute[] = [
  {
    name: 'ImportList',
    path: 'worlds/:worldId/import',
    loadScreen: async () => (await import('./import/ImportListScreen.tsx')).ImportListScreen,
  },
  {
    name: 'Backup',
    path: 'backup',
    loadScreen: async () => (await import('./backup/BackupScreen.tsx')).BackupScreen,
  },
];
