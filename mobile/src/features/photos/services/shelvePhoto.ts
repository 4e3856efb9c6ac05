import { isDay, localDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { LONGEST_PHOTO_SIDE, MOST_PHOTO_BYTES } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import type { ImagePickerAsset } from 'expo-image-picker';

import { i18n } from '@/i18n';
import type { PhotoShelf } from '@/services/device/photoShelf';

import { formatFor, redraw } from './redraw';

// A PNG this size is under the upload limit even if it doesn't compress at all.
const ALWAYS_FITTING_SIDE = 1536;

/** Keeps a picked photo as a JPEG or PNG that the server will take. Resolves to the copy's address. */
export async function shelvePhoto(
  shelf: PhotoShelf,
  key: string,
  pickedUri: string,
  longestSide = LONGEST_PHOTO_SIDE,
): Promise<string> {
  const redrawn = await formatFor(shelf, pickedUri)
    .then((format) => redraw(pickedUri, longestSide, { format, compress: 0.9 }))
    .catch(() => Promise.reject(new Refusal('unsupported_media', i18n.t('photos.unreadable'))));
  const { uri, bytes } = await shelf
    .keep(key, redrawn.uri)
    .catch(() => Promise.reject(new Refusal('device_full', i18n.t('common.deviceFull'))));
  return bytes > MOST_PHOTO_BYTES && longestSide > ALWAYS_FITTING_SIDE
    ? shelvePhoto(shelf, key, pickedUri, ALWAYS_FITTING_SIDE)
    : uri;
}

/** The day on the camera's own calendar, if the photo says and it has come. */
export function dayTaken({ exif }: Pick<ImagePickerAsset, 'exif'>): Day | null {
  const day = String(exif?.DateTimeOriginal).slice(0, 10).replace(/:/g, '-');
  return isDay(day) && day <= localDay() ? day : null;
}
