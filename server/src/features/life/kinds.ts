import type { lifeKinds } from '@sunpatch/rules/life/kinds';

import type { StoredKinds } from '../sync/storedKind';
import { memories, milestones, tributes } from './tables';

export const storedLifeKinds: StoredKinds<keyof typeof lifeKinds> = {
  memory: { table: memories },
  milestone: { table: milestones },
  tribute: { table: tributes },
};
