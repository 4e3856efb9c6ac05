import type { ChecklistPlace } from '@sunpatch/rules/plan/pins';

export type PlanSection = 'checklist' | 'tasks' | 'resources';

export type HelpTopic = 'pet' | 'grief';

export type PlanTabParams = { section?: PlanSection } | undefined;

export type PlanRoutes = {
  /** `topic` selects the initial tab. */
  Help: { topic?: HelpTopic } | undefined;
  Article: { id: string };
  ChecklistItem: ChecklistPlace;
  TaskEditor: { taskId?: string } | undefined;
};
