import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every tab's stack contains its own first screen and all the drill-down screens. */
export type StackParamList = {
  WorldList: undefined;
  Catalog: undefined;
  Favorites: undefined;
  Settings: undefined;
  About: undefined;
  Activity: { worldId: string; memberId?: string; listId?: string };
  Backup: undefined;
  Contributions: { worldId: string };
  GuideList: { worldId?: string } | undefined;
  GuideReader: { guideId: string; worldId?: string; step?: number };
  ImportList: { worldId: string; listId?: string };
  ItemDetail: { itemId: string; worldId?: string; gameVersion?: string; recipeId?: string };
  Join: { code?: string; fragment?: string } | undefined;
  Licenses: undefined;
  ListDetail: { worldId: string; listId: string; view?: 'list' | 'gather' | 'craft' };
  Member: { worldId: string; memberId: string };
  Share: { worldId: string };
  Storage: { worldId: string };
  StorageImport: { worldId: string };
  Village: { worldId: string; view?: 'items' | 'gather' | 'craft' };
  WorldCatalog: { worldId: string };
  WorldHome: { worldId: string };
  WorldSettings: { worldId: string };
};

export type RouteName = keyof StackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<StackParamList, Name>;

export type LazyRoute = {
  [Name in RouteName]: {
    name: Name;
    /** Address pattern without a leading slash. Other params become the query string. */
    path: string;
    loadScreen: () => Promise<ComponentType<ScreenProps<Name>>>;
  };
}[RouteName];

export function getRouteWorldId(route: { params?: object } | undefined): string | undefined {
  const params = route?.params;
  return params && 'worldId' in params && typeof params.worldId === 'string'
    ? params.worldId
    : undefined;
}
