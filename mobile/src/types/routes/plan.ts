export type PlanTabParams = { section?: 'checklist' | 'tasks' | 'resources' } | undefined;

export type PlanRoutes = {
  Help: undefined;
};
