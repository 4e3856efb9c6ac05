import type { careKinds } from '@sunpatch/rules/care/kinds';

import type { StoredKinds } from '../sync/storedKind';

export const storedCareKinds: StoredKinds<keyof typeof careKinds> = {};
