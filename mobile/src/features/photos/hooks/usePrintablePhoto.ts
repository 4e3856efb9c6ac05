import type { EmbeddedPhoto } from '@sunpatch/rules/keepsakes/photoBudget';
import { Refusal } from '@sunpatch/rules/refusals';
import { SaveFormat } from 'expo-image-manipulator';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { bearer } from '@/services/api/client';
import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useMemberStore } from '@/services/store';

import { cacheKeyOf, photoUrl } from '../services/addresses';
import { formatFor, redraw } from '../services/redraw';
import { selectPhotos } from '../slice';

const FOR_PRINT = { format: SaveFormat.JPEG, compress: 0.7, base64: true };

/** Reads a photo as a JPEG data URI. Refuses if it isn't on the device and can't be fetched. */
export function usePrintablePhoto(): (key: string, longestSide: number) => Promise<EmbeddedPhoto> {
  const { t } = useTranslation();
  const { apiUrl, photoShelf } = useDevice();
  const { token } = useMemberTools();
  const store = useMemberStore();
  // A photo is encoded again at a smaller size when it exceeds its byte budget.
  const downloadedUris = useRef(new Map<string, string>());

  async function findJpeg(key: string): Promise<string> {
    const localUri =
      downloadedUris.current.get(key) ??
      selectPhotos(store.getState()).localUris[key] ??
      (await photoShelf.findCached(cacheKeyOf(key, 'full')));
    if (localUri && (await formatFor(photoShelf, localUri)) === SaveFormat.JPEG) return localUri;

    const downloadedUri = await photoShelf
      .download(key, photoUrl(apiUrl, key, 'full'), bearer(token))
      .catch(() => Promise.reject(new Refusal('unreachable', t('photos.cannotFetch'))));
    downloadedUris.current.set(key, downloadedUri);
    return downloadedUri;
  }

  return async (key, longestSide) => {
    const { base64, width, height } = await redraw(await findJpeg(key), longestSide, FOR_PRINT);
    return { uri: `data:image/jpeg;base64,${base64}`, width, height };
  };
}
