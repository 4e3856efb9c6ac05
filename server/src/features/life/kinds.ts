import { latestDayOnEarth } from '@sunpatch/rules/days';
import type { lifeKinds } from '@sunpatch/rules/life/kinds';
import { assertMemoryDay } from '@sunpatch/rules/life/memory';

import { claimRecordPhoto } from '../photos/claim';
import type { StoredKinds } from '../sync/storedKind';
import { memories, milestones, tributes } from './tables';

export const storedLifeKinds: StoredKinds<keyof typeof lifeKinds> = {
  memory: {
    table: memories,
    async check(attempt) {
      assertMemoryDay(attempt.content?.takenOn, latestDayOnEarth());
      await claimRecordPhoto('memory', attempt);
    },
  },
  milestone: { table: milestones },
  tribute: { table: tributes, check: (attempt) => claimRecordPhoto('tribute', attempt) },
};
