import type { planKinds } from '@sunpatch/rules/plan/kinds';

import type { StoredKinds } from '../sync/storedKind';
import { checklistProgress, pins, tasks } from './tables';

export const storedPlanKinds: StoredKinds<keyof typeof planKinds> = {
  task: { table: tasks },
  checklistProgress: { table: checklistProgress },
  pin: { table: pins },
};
