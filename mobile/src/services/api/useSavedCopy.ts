import { useEffect, useState } from 'react';

import { keepValue, selectKept } from '@/services/storage/useKept';
import { useMemberDispatch } from '@/services/store';
import type { MemberThunk } from '@/services/store';

const MOST_COPIES_PER_GROUP = 40;

const placeOf = (name: string): string => `copy/${name}`;
const indexOf = (name: string): string => `copies/${name.split('/')[0]}`;

/** Undefined removes the copy. Each group, the name up to its first slash, keeps its newest. */
export function saveCopy(name: string, value: unknown): MemberThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const others = (selectKept<string[]>(getState(), indexOf(name)) ?? []).filter(
      (each) => each !== name,
    );
    const names = value === undefined ? others : [name, ...others];
    const dropped = value === undefined ? [name] : names.splice(MOST_COPIES_PER_GROUP);
    // A copy is a convenience, and keeping the index already reports a full device.
    await Promise.allSettled([
      dispatch(keepValue(indexOf(name), names)),
      storage.remove(dropped.map(placeOf)),
      value !== undefined && storage.write({ [placeOf(name)]: value }),
    ]);
  };
}

/** Removes every copy in a group, as after blocking someone. */
export function forgetCopies(group: string): MemberThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const names = selectKept<string[]>(getState(), indexOf(group)) ?? [];
    return Promise.all(names.map((name) => dispatch(saveCopy(name, undefined))));
  };
}

type SavedCopy<Value> = { name: string; value: Value };

/** Reads every copy in `group`. */
export function readCopies<Value>(group: string): MemberThunk<Promise<SavedCopy<Value>[]>> {
  return async (dispatch, getState) => {
    const copies: SavedCopy<Value>[] = [];
    for (const name of selectKept<string[]>(getState(), indexOf(group)) ?? []) {
      const value = await dispatch(readCopy<Value>(name));
      if (value !== undefined) copies.push({ name, value });
    }
    return copies;
  };
}

function readCopy<Value>(name: string): MemberThunk<Promise<Value | undefined>> {
  return async (_dispatch, _getState, { storage }) =>
    (await storage.read<Value>([placeOf(name)]))[placeOf(name)];
}

/**
 * Server data to read offline: returns `live` and saves it, or the saved copy while there is no
 * live value. Keep `live` small, and its identity stable between renders.
 */
export function useSavedCopy<Value>(name: string, live: Value | undefined): Value | undefined {
  const dispatch = useMemberDispatch();
  const [saved, setSaved] = useState<{ name: string; value?: Value }>();

  useEffect(() => {
    if (live !== undefined) void dispatch(saveCopy(name, live));
    else dispatch(readCopy<Value>(name)).then((value) => setSaved({ name, value }), console.error);
  }, [dispatch, name, live]);

  return live ?? (saved?.name === name ? saved.value : undefined);
}
