import { ChecklistItemScreen } from '@/features/checklist';
import { HelpScreen } from '@/features/help';
import { ArticleScreen } from '@/features/resources';
import { TaskEditorScreen } from '@/features/tasks';
import type { ScreenTable } from '@/types/routes';
import type { PlanRoutes } from '@/types/routes/plan';

export const planScreens: ScreenTable<PlanRoutes> = {
  Help: HelpScreen,
  Article: ArticleScreen,
  ChecklistItem: ChecklistItemScreen,
  TaskEditor: TaskEditorScreen,
};
