import type { FeatureRoute } from '../../navigation/index.ts';

export const sharingRoutes: FeatureRoute[] = [
  {
    name: 'Share',
    path: 'worlds/:worldId/share',
    loadScreen: async () => (await import('./ShareScreen.tsx')).ShareScreen,
  },
  {
    name: 'Join',
    path: 'join/:code?',
    loadScreen: async () => (await import('./JoinScreen.tsx')).JoinScreen,
  },
];
