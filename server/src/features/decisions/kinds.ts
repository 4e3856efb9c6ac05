import type { decisionKinds } from '@sunpatch/rules/decisions/kinds';

import type { StoredKinds } from '../sync/storedKind';

export const storedDecisionKinds: StoredKinds<keyof typeof decisionKinds> = {};
