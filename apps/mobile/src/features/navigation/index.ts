export {
  getRouteWorldId,
  type LazyRoute,
  type RouteName,
  type ScreenProps,
  type StackParamList,
} from './routes.ts';
export { useAppNavigation } from './use-app-navigation.ts';
