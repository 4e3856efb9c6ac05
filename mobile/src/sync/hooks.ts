import { PREFERENCE_DEFAULTS } from '@sunpatch/rules/accounts/preferences';
import type { PreferenceName } from '@sunpatch/rules/accounts/preferences';
import type { KeyOf, KindName } from '@sunpatch/rules/sync/kinds';
import { createContext, useEffect, useState } from 'react';

import { useMemberSelector } from '@/services/store';
import { useProvided } from '@/utils/contexts';

import { selectRecord, selectRecords, selectUnreadShelves } from './selectors';
import type { Scope } from './shelves';
import type { SyncEngine } from './SyncEngine';
import type { Saved } from './types';

export type Preference = {
  enabled: boolean;
  value: string | null;
  set: (enabled: boolean, value?: string | null) => Promise<void>;
};

export const SyncContext = createContext<SyncEngine | null>(null);

export function useSync(): SyncEngine {
  return useProvided(SyncContext);
}

function useReady(kind: KindName, { petId, from, to }: Scope): boolean {
  const sync = useSync();
  const ready = useMemberSelector(
    (state) => selectUnreadShelves(state, kind, { petId, from, to }).length === 0,
  );
  const [fault, setFault] = useState<Error>();

  useEffect(() => {
    if (!ready) sync.read(kind, { petId, from, to }).catch(setFault);
  }, [sync, ready, kind, petId, from, to]);

  // Storage that can't be read must not look like a history with nothing in it.
  if (fault) throw fault;
  return ready;
}

/**
 * The records in scope, in no order. `ready` is false for the moment that it takes to read older
 * months, or an on-demand kind, from the device's storage.
 */
export function useRecords<Kind extends KindName>(
  kind: Kind,
  scope: Scope = {},
): { records: readonly Saved<Kind>[]; ready: boolean } {
  const records = useMemberSelector((state) => selectRecords(state, kind, scope));
  return { records, ready: useReady(kind, scope) };
}

export function useRecord<Kind extends KindName>(
  kind: Kind,
  key: KeyOf<Kind>,
): { record: Saved<Kind> | undefined; ready: boolean } {
  const { petId, day } = key as { petId?: string; day?: string };
  const record = useMemberSelector((state) => selectRecord(state, kind, key));
  return { record, ready: useReady(kind, { petId, from: day, to: day }) };
}

export function usePreference(name: PreferenceName): Preference {
  const sync = useSync();
  const { record } = useRecord('preference', { name });
  const held = record?.value ?? null;
  return {
    enabled: record?.enabled ?? PREFERENCE_DEFAULTS[name],
    value: held,
    set: (enabled, value = held) => sync.save('preference', { name, enabled, value }),
  };
}
