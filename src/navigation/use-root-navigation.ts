import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList } from './route-types';

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
