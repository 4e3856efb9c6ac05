import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/types/routes';

export const RootStack = createNativeStackNavigator<StackRoutes>();

// Each page draws its own header.
export const STACK_OPTIONS = { headerShown: false };
