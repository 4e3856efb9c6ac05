import type { ServerParts } from '@sunpatch/server/parts';

import type { Cast } from './cast';

export async function seedLife(_cast: Cast, _parts: ServerParts): Promise<void> {}
