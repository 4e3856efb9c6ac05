import { HelpScreen } from '@/features/help';
import type { ScreenTable } from '@/types/routes';
import type { PlanRoutes } from '@/types/routes/plan';

export const planScreens: ScreenTable<PlanRoutes> = {
  Help: HelpScreen,
};
