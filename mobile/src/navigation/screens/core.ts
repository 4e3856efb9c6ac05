import { AssessmentScreen, CalendarScreen } from '@/features/assessments';
import { SignInAgainScreen } from '@/features/signIn';
import { UnsentEntriesScreen } from '@/features/syncStatus';
import type { ScreenTable } from '@/types/routes';
import type { CoreRoutes } from '@/types/routes/core';

import { MainTabs } from '../MainTabs';

export const coreScreens: ScreenTable<CoreRoutes> = {
  Tabs: MainTabs,
  Assessment: AssessmentScreen,
  Calendar: CalendarScreen,
  UnsentEntries: UnsentEntriesScreen,
  SignInAgain: SignInAgainScreen,
};
