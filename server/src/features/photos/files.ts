import type { PhotoSize } from '@sunpatch/rules/life/photos';

export type PhotoFiles = Record<PhotoSize, Buffer>;

export const PHOTO_FOLDERS = { full: 'photos', thumb: 'thumbs' };
export const PHOTO_TYPE = 'image/jpeg';

/** Where a photo is in the media store. */
export function photoPath(key: string, size: PhotoSize = 'full'): string {
  return `${PHOTO_FOLDERS[size]}/${key}.jpg`;
}
