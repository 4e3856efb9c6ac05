import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Day } from '@sunpatch/rules/days';

import type { CommunityTabParams } from './community';
import type { PlanTabParams } from './plan';

export type TabRoutes = {
  Today: undefined;
  Pets: undefined;
  Community: CommunityTabParams;
  Messages: undefined;
  Plan: PlanTabParams;
};

export type CoreRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Assessment: { petId: string; day: Day };
  /** Shows the chosen pet. */
  Calendar: { day?: Day } | undefined;
  UnsentEntries: undefined;
  SignInAgain: undefined;
};

export type SignedOutRoutes = { Welcome: undefined };
