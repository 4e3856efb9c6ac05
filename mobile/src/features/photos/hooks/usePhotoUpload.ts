import { useRef, useState } from 'react';

import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useMemberStore } from '@/services/store';

import { uploadPhoto } from '../services/uploadPhoto';
import { selectPhotos } from '../slice';

export type PhotoUpload = {
  /** Await it before saving what holds the keys. It throws a `Refusal` that is fit to show. */
  send: (keys: readonly string[]) => Promise<void>;
  /** `done` counts photos, and includes the share of the one on its way. */
  progress: { done: number; total: number } | null;
};

/** Uploads picked photos. After a failure, it goes on from the photo that failed. */
export function usePhotoUpload(): PhotoUpload {
  const { client } = useMemberTools();
  const { photoShelf } = useDevice();
  const store = useMemberStore();
  const sent = useRef(new Set<string>());
  const [progress, setProgress] = useState<PhotoUpload['progress']>(null);

  async function send(keys: readonly string[]): Promise<void> {
    const { copies } = selectPhotos(store.getState());
    const due = keys.filter((key) => key in copies && !sent.current.has(key));
    try {
      for (const [index, key] of due.entries()) {
        const show = (share: number): void =>
          setProgress({ done: index + share, total: due.length });
        show(0);
        await uploadPhoto(client, photoShelf, key, show);
        sent.current.add(key);
      }
    } finally {
      setProgress(null);
    }
  }

  return { send, progress };
}
