import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useMemberDispatch, useMemberSelector, useMemberStore } from '@/services/store';
import type { MemberState } from '@/services/store';

import { KEPT_PREFIX } from './keptSlice';
import { keepValue, selectKept } from './useKept';

export type Draft = {
  wasRestored: boolean;
  /** The revision that the member began from. Pass it to `save`. */
  basedOn: number;
  /** Puts the form back as it would have opened without the draft. */
  discard: () => void;
  /** Call it once the form is saved. */
  forget: () => void;
};

type StoredDraft<Values> = { values: Values; basedOn: number };

/** Start the name of any kept value with this if it holds unsaved writing. */
export const DRAFT_PREFIX = 'draft/';

export function selectHasDrafts({ kept }: MemberState): boolean {
  return Object.entries(kept.values).some(
    ([name, value]) => name.startsWith(KEPT_PREFIX + DRAFT_PREFIX) && value,
  );
}

export function useHasDraft(name: string): boolean {
  return useMemberSelector((state) => selectKept(state, DRAFT_PREFIX + name) !== undefined);
}

/** Keeps what is typed into a form through going back, or a restart. */
export function useDraft<Values extends FieldValues>(
  form: CheckedForm<Values>,
  name: string,
  rev = 0,
): Draft {
  const key = DRAFT_PREFIX + name;
  const store = useMemberStore();
  const dispatch = useMemberDispatch();
  const [openedAt] = useState(rev);
  const [restored, setRestored] = useState(() =>
    selectKept<StoredDraft<Values>>(store.getState(), key),
  );
  const basedOn = restored?.basedOn ?? openedAt;
  const { reset, subscribe } = form;

  useEffect(() => {
    if (restored) reset(restored.values, { keepDefaultValues: true });
  }, [reset, restored]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true, isDirty: true },
        callback({ name: changedField, values, isDirty }) {
          if (!changedField) return;
          // The store freezes what it is given, and the form goes on changing its own object.
          const draft = { values: JSON.parse(JSON.stringify(values)) as Values, basedOn };
          void dispatch(keepValue(key, isDirty ? draft : undefined));
        },
      }),
    [subscribe, dispatch, key, basedOn],
  );

  const forget = (): void => void dispatch(keepValue(key, undefined));
  return {
    wasRestored: restored !== undefined,
    basedOn,
    forget,
    discard() {
      setRestored(undefined);
      reset();
      forget();
    },
  };
}
