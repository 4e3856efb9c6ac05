import type { ComponentType, ReactNode } from 'react';

import { IntroductionScreen } from '@/features/signIn';
import { useMemberSelector } from '@/services/store';
import type { StackRoutes } from '@/types/routes';

import { careScreens } from './screens/care';
import { communityScreens } from './screens/community';
import { coreScreens } from './screens/core';
import { insightScreens } from './screens/insight';
import { lifeScreens } from './screens/life';
import { messagesScreens } from './screens/messages';
import { planScreens } from './screens/plan';
import { settingsScreens } from './screens/settings';
import { RootStack, STACK_OPTIONS } from './stack';

const SCREENS = Object.entries({
  ...coreScreens,
  ...lifeScreens,
  ...planScreens,
  ...communityScreens,
  ...messagesScreens,
  ...settingsScreens,
  ...careScreens,
  ...insightScreens,
}) as [keyof StackRoutes, ComponentType][];

export function MemberStack(): ReactNode {
  const hasName = useMemberSelector(({ session }) => session.profile.displayName !== null);
  if (!hasName) return <IntroductionScreen />;
  return (
    <RootStack.Navigator initialRouteName="Tabs" screenOptions={STACK_OPTIONS}>
      {SCREENS.map(([name, component]) => (
        <RootStack.Screen key={name} name={name} component={component} />
      ))}
    </RootStack.Navigator>
  );
}
