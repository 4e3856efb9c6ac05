import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

/** The device's photos, and where the app keeps its own copies of them. */
export type PhotoShelf = {
  /** Resolves to whether the app may open the photo library, asking if need be. */
  askForLibrary: () => Promise<boolean>;
  readOpening: (uri: string, length: number) => Promise<Uint8Array>;
  /** Takes a file that the app made, and keeps it where the system won't clear it. */
  keep: (key: string, uri: string) => Promise<{ uri: string; bytes: number }>;
  /** The address of each kept copy, by key. Addresses can change between launches. */
  list: () => Promise<Record<string, string>>;
  /** Gives a copy over to the image cache, which may drop it when space is short. */
  retire: (key: string, cacheKeys: string[]) => Promise<void>;
  /** A kept copy as this platform's `FormData` takes a file. */
  formPart: (key: string) => Promise<Blob>;
  /** The address of a file in the image cache. */
  findCached: (cacheKey: string) => Promise<string | null>;
  /** Fetches a photo to a file that the system may clear, and resolves to its address. */
  download: (key: string, url: string, headers: Record<string, string>) => Promise<string>;
  /** Removes downloaded and cached photos. Local copies stay, as they may not be uploaded yet. */
  clearCaches: () => Promise<void>;
  /** Removes every photo that the app has copied or cached. */
  erase: () => Promise<void>;
};

// Where the picker and the resizer leave their working copies.
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator'];

const shelf = (): Directory => new Directory(Paths.document, 'photos');
const downloads = (): Directory => new Directory(Paths.cache, 'photos');

function listCopies(): Record<string, string> {
  const files = shelf().exists ? shelf().list() : [];
  return Object.fromEntries(files.map(({ name, uri }) => [name.split('.')[0], uri]));
}

const copyOf = (key: string): File => new File(listCopies()[key]!);

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function clearCaches(): Promise<void> {
  deleteDirectory(downloads());
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export const phonePhotoShelf: PhotoShelf = {
  askForLibrary: async () => (await requestMediaLibraryPermissionsAsync()).granted,
  async readOpening(uri, length) {
    const handle = new File(uri).open();
    try {
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async keep(key, uri) {
    shelf().create({ idempotent: true });
    const made = new File(uri);
    const copy = new File(shelf(), key + made.extension);
    await made.move(copy, { overwrite: true });
    return { uri: copy.uri, bytes: copy.size };
  },
  list: async () => listCopies(),
  async retire(key, cacheKeys) {
    const copy = copyOf(key);
    await Promise.allSettled(cacheKeys.map((name) => Image.writeToCacheAsync(copy.uri, name)));
    copy.delete();
  },
  async formPart(key) {
    const { uri, name, extension } = copyOf(key);
    // Android rejects a file part that has no content type, and `File.type` can be empty.
    const type = extension === '.png' ? 'image/png' : 'image/jpeg';
    return { uri, name, type } as unknown as Blob;
  },
  async findCached(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },
  async download(key, url, headers) {
    downloads().create({ idempotent: true });
    const file = new File(downloads(), `${key}.jpg`);
    return (await File.downloadFileAsync(url, file, { headers, idempotent: true })).uri;
  },
  clearCaches,
  async erase() {
    deleteDirectory(shelf());
    for (const name of LIBRARY_CACHES) deleteDirectory(new Directory(Paths.cache, name));
    await clearCaches();
  },
};
