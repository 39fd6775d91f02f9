export const TABS = [
  { name: 'worlds', path: '', firstRouteName: 'WorldList' },
  { name: 'catalog', path: 'catalog', firstRouteName: 'Catalog' },
  { name: 'favorites', path: 'favorites', firstRouteName: 'Favorites' },
  { name: 'settings', path: 'settings', firstRouteName: 'Settings' },
] as const;

export type Tab = (typeof TABS)[number];
export type TabParamList = Record<Tab['name'], undefined>;
