import type { lifeKinds } from '@sunpatch/rules/life/kinds';

import { claimPhotoOf } from '../photos/claim';
import type { StoredKinds } from '../sync/storedKind';
import { memories, milestones, tributes } from './tables';

export const storedLifeKinds: StoredKinds<keyof typeof lifeKinds> = {
  memory: { table: memories, check: (attempt) => claimPhotoOf('memory', attempt) },
  milestone: { table: milestones },
  tribute: { table: tributes, check: (attempt) => claimPhotoOf('tribute', attempt) },
};
