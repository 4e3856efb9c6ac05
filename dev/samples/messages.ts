import type { ServerParts } from '@sunpatch/server/parts';

import type { Cast } from './cast';

export async function seedMessages(_cast: Cast, _parts: ServerParts): Promise<void> {}
