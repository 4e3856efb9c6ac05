import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { phonePhotoShelf as photoStore } from '@/services/device/photoShelf';

jest.mock('expo-image-picker', () => ({ requestMediaLibraryPermissionsAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn(), writeToCacheAsync: jest.fn() },
}));

function createCacheFile(directoryName, fileName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create();
  file.write('photo');
  return file;
}

let localCopy;
beforeEach(async () => {
  jest.clearAllMocks();
  localCopy = await photoStore.keep('key', createCacheFile('ImageManipulator', 'resized.jpg').uri);
});
afterEach(() => photoStore.erase());

test('keep moves the file to the documents directory', () => {
  expect(localCopy).toEqual({ uri: new File(Paths.document, 'photos/key.jpg').uri, bytes: 5 });
});

test('list returns the URI of each local copy by key', async () => {
  expect(await photoStore.list()).toEqual({ key: localCopy.uri });
});

test('formPart returns a React Native FormData file part', async () => {
  const part = await photoStore.formPart('key');
  expect(part).toEqual({ uri: localCopy.uri, name: 'key.jpg', type: 'image/jpeg' });
});

test('retire moves the local copy into the image cache', async () => {
  await photoStore.retire('key', ['key-thumb']);
  expect(Image.writeToCacheAsync).toHaveBeenCalledWith(localCopy.uri, 'key-thumb');
  expect(await photoStore.list()).toEqual({});
});

describe.each(['erase', 'clearCaches'])('%s', (method) => {
  test('clears the disk and memory caches of expo-image', async () => {
    await photoStore[method]();
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });

  test('deletes downloaded photos', async () => {
    const download = createCacheFile('photos', 'other.jpg');
    await photoStore[method]();
    expect(download.exists).toBe(false);
  });
});

test('clearCaches keeps local copies', async () => {
  await photoStore.clearCaches();
  expect(await photoStore.list()).toEqual({ key: localCopy.uri });
});

test('erase deletes local copies', async () => {
  await photoStore.erase();
  expect(await photoStore.list()).toEqual({});
});

test('erase deletes the originals that the picker cached', async () => {
  const original = createCacheFile('ImagePicker', 'original.jpg');
  await photoStore.erase();
  expect(original.exists).toBe(false);
});

test.each([true, false])('askForLibrary resolves to granted = %s', async (granted) => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted });
  expect(await photoStore.askForLibrary()).toBe(granted);
});
