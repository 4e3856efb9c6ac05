import type { ChecklistPlace } from '@sunpatch/rules/plan/pins';

export type PlanSection = 'checklist' | 'tasks' | 'resources';

export type PlanTabParams = { section?: PlanSection } | undefined;

export type PlanRoutes = {
  /** `topic: 'grief'` selects the support lines tab. */
  Help: { topic?: 'grief' } | undefined;
  Article: { id: string };
  ChecklistItem: ChecklistPlace;
  TaskEditor: { taskId?: string } | undefined;
};
