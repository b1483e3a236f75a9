import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from './route-types';

export const RootStack = createNativeStackNavigator<RootParamList>();
