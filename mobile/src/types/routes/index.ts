import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CareRoutes } from './care';
import type { CommunityRoutes } from './community';
import type { CoreRoutes, SignedOutRoutes, TabRoutes } from './core';
import type { InsightRoutes } from './insight';
import type { LifeRoutes } from './life';
import type { MessagesRoutes } from './messages';
import type { PlanRoutes } from './plan';
import type { SettingsRoutes } from './settings';

export type StackRoutes = SignedOutRoutes &
  CoreRoutes &
  LifeRoutes &
  PlanRoutes &
  CommunityRoutes &
  MessagesRoutes &
  SettingsRoutes &
  CareRoutes &
  InsightRoutes;

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

/** The screen for each route of one area. */
export type ScreenTable<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: ComponentType<StackProps<Name>>;
};
