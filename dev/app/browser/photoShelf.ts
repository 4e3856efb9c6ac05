import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import type { PhotoShelf } from '@/services/device/photoShelf';

const shelf = createStore('sunpatch-dev-photos', 'photos');

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The photo’s address answered ${response.status}`);
  return response.blob();
}

/** IndexedDB stands in for the phone's files. */
export const browserPhotoShelf: PhotoShelf = {
  // A browser never asks, so setting this key to "refused" stands in for saying no.
  askForLibrary: async () => localStorage.getItem('sunpatch-dev/photo-access') !== 'refused',
  readOpening: async (uri, length) =>
    new Uint8Array(await (await fetchBlob(uri)).slice(0, length).arrayBuffer()),
  async keep(key, uri) {
    const blob = await fetchBlob(uri);
    await set(key, blob, shelf);
    return { uri, bytes: blob.size };
  },
  list: async () =>
    Object.fromEntries(
      (await entries<string, Blob>(shelf)).map(([key, blob]) => [key, URL.createObjectURL(blob)]),
    ),
  retire: (key) => del(key, shelf),
  formPart: async (key) => (await get<Blob>(key, shelf))!,
  findCached: async () => null,
  download: async (_key, url, headers) => URL.createObjectURL(await fetchBlob(url, headers)),
  // A page has no API to clear the browser's HTTP cache.
  clearCaches: async () => {},
  erase: () => clear(shelf),
};
