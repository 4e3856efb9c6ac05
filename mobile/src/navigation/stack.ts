import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/types/routes';

export const RootStack = createNativeStackNavigator<StackRoutes>();

export const STACK_OPTIONS = {
  // Each screen renders its own `PageHeader`.
  headerShown: false,
  // The default on iOS 26 is true, so a drag that misses a slider's thumb would pop the screen.
  fullScreenGestureEnabled: false,
};
