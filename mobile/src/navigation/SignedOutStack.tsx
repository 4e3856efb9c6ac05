import type { ReactNode } from 'react';

import { SignedOutHelpScreen } from '@/features/help';
import { PrivacyScreen } from '@/features/ownData';
import { WelcomeScreen } from '@/features/signIn';

import { RootStack, STACK_OPTIONS } from './stack';

export function SignedOutStack(): ReactNode {
  return (
    <RootStack.Navigator screenOptions={STACK_OPTIONS}>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="Help" component={SignedOutHelpScreen} />
      <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack.Navigator>
  );
}
