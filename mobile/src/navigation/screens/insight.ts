import { SignEditorScreen, WhatMattersScreen } from '@/features/decisions';
import { KeepsakeScreen } from '@/features/keepsake';
import { OurPlanScreen } from '@/features/ourPlan';
import { VetReportScreen } from '@/features/reports';
import { NoteSearchScreen, TrendsScreen } from '@/features/trends';
import type { ScreenTable } from '@/types/routes';
import type { InsightRoutes } from '@/types/routes/insight';

export const insightScreens: ScreenTable<InsightRoutes> = {
  Trends: TrendsScreen,
  NoteSearch: NoteSearchScreen,
  VetReport: VetReportScreen,
  WhatMatters: WhatMattersScreen,
  SignEditor: SignEditorScreen,
  OurPlan: OurPlanScreen,
  Keepsake: KeepsakeScreen,
};
