import { PHOTO_SIZES } from '@sunpatch/rules/life/photos';
import { useEffect } from 'react';

import { useDevice } from '@/services/device/DeviceServices';
import type { PhotoShelf } from '@/services/device/photoShelf';
import { useMemberStore } from '@/services/store';
import type { MemberStore } from '@/services/store';
import { selectOutbox } from '@/sync';

import { cacheKeyOf } from '../services/addresses';
import { photoActions } from '../slice';

async function tidyShelf(store: MemberStore, shelf: PhotoShelf): Promise<void> {
  const copies = Object.entries(await shelf.list());
  const state = store.getState();
  const unsent = copies.length > 0 ? JSON.stringify([state.kept.values, selectOutbox(state)]) : '';
  const needed = Object.fromEntries(copies.filter(([key]) => unsent.includes(key)));
  store.dispatch(photoActions.addLocalUris(needed));
  for (const [key] of copies.filter(([each]) => !(each in needed))) {
    await shelf.retire(
      key,
      PHOTO_SIZES.map((size) => cacheKeyOf(key, size)),
    );
  }
}

/** At launch, when no form is open, lets go of the copies that no draft or unsent entry names. */
export function useTidyShelf(): void {
  const store = useMemberStore();
  const { photoShelf } = useDevice();
  useEffect(() => {
    tidyShelf(store, photoShelf).catch((error: unknown) => {
      console.error(error);
      store.dispatch(photoActions.addLocalUris({}));
    });
  }, [store, photoShelf]);
}
