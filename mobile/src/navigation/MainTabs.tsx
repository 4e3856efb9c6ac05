import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CommunityHubScreen } from '@/features/community';
import { MessagesScreen } from '@/features/messages';
import { PetsScreen } from '@/features/pets';
import { PlanScreen } from '@/features/plan';
import { TodayScreen } from '@/features/today';
import type { TabRoutes } from '@/types/routes/core';

import { STACK_OPTIONS } from './stack';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={STACK_OPTIONS} tabBar={(props) => <TabStrip {...props} />}>
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Pets" component={PetsScreen} />
      <Tabs.Screen name="Community" component={CommunityHubScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
    </Tabs.Navigator>
  );
}
