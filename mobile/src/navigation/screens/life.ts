import { CareHistoryScreen, PetLifeScreen } from '@/features/life';
import { MemoryEditorScreen } from '@/features/memories';
import { MilestoneEditorScreen } from '@/features/milestones';
import { PetEditorScreen, VetNumbersScreen } from '@/features/pets';
import type { ScreenTable } from '@/types/routes';
import type { LifeRoutes } from '@/types/routes/life';

export const lifeScreens: ScreenTable<LifeRoutes> = {
  PetEditor: PetEditorScreen,
  PetDetail: PetLifeScreen,
  VetNumbers: VetNumbersScreen,
  MemoryEditor: MemoryEditorScreen,
  MilestoneEditor: MilestoneEditorScreen,
  CareHistory: CareHistoryScreen,
};
