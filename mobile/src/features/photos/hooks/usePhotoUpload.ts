import { Refusal } from '@sunpatch/rules/refusals';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useMemberStore } from '@/services/store';

import { uploadPhoto } from '../services/uploadPhoto';
import { selectPhotos } from '../slice';

export type PhotoUpload = {
  /** Await it before saving a record that references `keys`. Throws a user-facing `Refusal`. */
  uploadPhotos: (keys: readonly string[]) => Promise<void>;
  /** Null when idle. `done` counts uploaded photos plus the fraction of the one in flight. */
  progress: { done: number; total: number } | null;
};

/** Uploads picked photos sequentially. A retry skips the keys that were already uploaded. */
export function usePhotoUpload(): PhotoUpload {
  const { t } = useTranslation();
  const { client } = useMemberTools();
  const { photoShelf } = useDevice();
  const store = useMemberStore();
  const uploadedKeys = useRef(new Set<string>());
  const [progress, setProgress] = useState<PhotoUpload['progress']>(null);

  async function uploadPhotos(keys: readonly string[]): Promise<void> {
    const { localUris, isProcessing } = selectPhotos(store.getState());
    // `keys` doesn't include the photos that are still being processed, so a save would omit them.
    if (isProcessing) throw new Refusal('conflict', t('photos.stillProcessing'));
    const pendingKeys = keys.filter((key) => key in localUris && !uploadedKeys.current.has(key));
    const total = pendingKeys.length;
    try {
      for (const [index, key] of pendingKeys.entries()) {
        setProgress({ done: index, total });
        await uploadPhoto(client, photoShelf, key, (fraction) =>
          setProgress({ done: index + fraction, total }),
        );
        uploadedKeys.current.add(key);
      }
    } finally {
      setProgress(null);
    }
  }

  return { uploadPhotos, progress };
}
