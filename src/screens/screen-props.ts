import type { Route } from '@react-navigation/native';

export interface ScreenProps<RouteName extends keyof ReactNavigation.RootParamList> {
  route: Route<RouteName, ReactNavigation.RootParamList[RouteName]>;
}
