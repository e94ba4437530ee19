import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from './routeParams';

export const Stack = createNativeStackNavigator<RootStackParams>();
