import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';

import type { Settings } from '../settings';

export type MediaStore = Disk;

export function openMediaStore({ MEDIA_DIR }: Settings): MediaStore {
  if (!MEDIA_DIR) throw new Error('MEDIA_DIR is not set');
  return new Disk(new FSDriver({ location: MEDIA_DIR, visibility: 'private' }));
}
