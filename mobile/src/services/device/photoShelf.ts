import { Directory, Paths } from 'expo-file-system';

/** Where the device keeps its own copies of photos. */
export type PhotoShelf = { erase: () => Promise<void> };

const folder = (): Directory => new Directory(Paths.document, 'photos');

export const phonePhotoShelf: PhotoShelf = {
  async erase() {
    if (folder().exists) folder().delete();
  },
};
