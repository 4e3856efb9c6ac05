import type { PhotoShelf } from '@/services/device/photoShelf';

export const browserPhotoShelf: PhotoShelf = { erase: async () => {} };
