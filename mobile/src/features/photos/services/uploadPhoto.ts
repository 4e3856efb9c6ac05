import { Refusal } from '@sunpatch/rules/refusals';
import type { AxiosInstance } from 'axios';

import { i18n } from '@/i18n';
import type { PhotoShelf } from '@/services/device/photoShelf';
import { refusalOf } from '@/utils/refusalOf';

// The first try, and three more.
const PAUSES_MS = [0, 400, 800, 1_600];
const PATIENCE_MS = 120_000;

/** Sends a kept copy under its own key, so that a try whose reply was lost stores nothing twice. */
export async function uploadPhoto(
  client: AxiosInstance,
  shelf: PhotoShelf,
  key: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const form = new FormData();
  form.append('id', key);
  form.append('file', await shelf.formPart(key));

  for (const pause of PAUSES_MS) {
    if (pause) await new Promise((resolve) => setTimeout(resolve, pause));
    try {
      await client.postForm('/media', form, {
        timeout: PATIENCE_MS,
        onUploadProgress: ({ progress }) => onProgress?.(Math.min(progress ?? 0, 1)),
      });
      return;
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal.isTemporary || refusal.code === 'rate_limited') throw refusal;
    }
  }
  throw new Refusal('unreachable', i18n.t('photos.uploadFailed'));
}
