import { Refusal } from '@sunpatch/rules/refusals';

import { loadPhotos } from '@/features/keepsake/services/loadPhotos';

const PHOTO = { uri: 'data:image/jpeg;base64,AAAA', width: 4, height: 3 };
const VOLUME = {
  coverKey: 'cover',
  memories: [{ photoKey: 'garden' }, { photoKey: null }, { photoKey: 'sofa' }],
};

function loadVolume(encodePhoto, signal = new AbortController().signal) {
  return loadPhotos(VOLUME, { encodePhoto, signal, onProgress: jest.fn() });
}

test('loadPhotos returns null for an unreachable photo and loads the others', async () => {
  const { memories } = await loadVolume(async (photoKey) => {
    if (photoKey === 'garden') throw new Refusal('unreachable', 'No connection');
    return PHOTO;
  });
  expect(memories.map(({ photo }) => photo)).toEqual([null, null, PHOTO]);
});

test('loadPhotos rejects on any other error', async () => {
  const error = new Error('Out of memory');
  await expect(loadVolume(() => Promise.reject(error))).rejects.toBe(error);
});

test('loadPhotos encodes no further photo after an abort', async () => {
  const abortController = new AbortController();
  const encodePhoto = jest.fn(async () => {
    abortController.abort();
    return PHOTO;
  });
  await loadVolume(encodePhoto, abortController.signal);
  expect(encodePhoto).toHaveBeenCalledTimes(1);
});
