import { createHmac } from 'node:crypto';

import type { Settings } from './settings';

/** The HMAC-SHA256 of `text` under `AUTH_SECRET`, in hex. */
export function computeHmac({ AUTH_SECRET }: Settings, text: string): string {
  return createHmac('sha256', AUTH_SECRET).update(text).digest('hex');
}
