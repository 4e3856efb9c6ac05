import { useCallback } from 'react';

import { useMemberDispatch, useMemberSelector } from '@/services/store';
import type { MemberState, MemberThunk } from '@/services/store';

import { KEPT_PREFIX, keptSlice } from './keptSlice';

export function selectKept<Value>(state: MemberState, name: string): Value | undefined {
  return state.kept.values[KEPT_PREFIX + name] as Value | undefined;
}

/** Undefined forgets the value. A failed write raises the "out of space" notice. */
export function keepValue(name: string, value: unknown): MemberThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const change = { [KEPT_PREFIX + name]: value };
    dispatch(keptSlice.actions.changed(change));
    const written =
      value === undefined ? storage.remove(Object.keys(change)) : storage.write(change);
    const failed = await written.then(
      () => false,
      () => true,
    );
    if (failed !== getState().kept.lastWriteFailed)
      dispatch(keptSlice.actions.writeSettled({ failed }));
  };
}

/** Like `useState`, but it survives a restart. It is not synced, and goes at sign-out. */
export function useKept<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const dispatch = useMemberDispatch();
  const value = useMemberSelector((state) => selectKept<Value>(state, name));
  const keep = useCallback(
    (next: Value | undefined) => void dispatch(keepValue(name, next)),
    [dispatch, name],
  );
  return [value, keep];
}
