import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AppParamList, TabParamList } from './routes.types';

type RouteParamList = AppParamList & TabParamList;

export type AppNavigation = NativeStackNavigationProp<AppParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof RouteParamList>(): RouteParamList[Name] {
  return useRoute<RouteProp<RouteParamList, Name>>().params as RouteParamList[Name];
}
