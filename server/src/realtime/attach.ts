import type { Server } from 'node:http';

import type { ServerParts } from '../parts';

export type Realtime = { close: () => Promise<void> };

export async function attachRealtime(_server: Server, _parts: ServerParts): Promise<Realtime> {
  return { close: async () => {} };
}
