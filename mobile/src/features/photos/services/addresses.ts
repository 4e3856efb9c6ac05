import type { PhotoSize } from '@sunpatch/rules/life/photos';

export function photoUrl(apiUrl: string, key: string, size: PhotoSize): string {
  return `${apiUrl}/media/${key}${size === 'thumb' ? '?size=thumb' : ''}`;
}

export function cacheKeyOf(key: string, size: PhotoSize): string {
  return `${key}-${size}`;
}
