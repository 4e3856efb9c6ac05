import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Day } from '@sunpatch/rules/days';
import { pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KeyOf, KindName } from '@sunpatch/rules/sync/kinds';
import type { SyncedRecord } from '@sunpatch/rules/sync/records';

import type { MemberState } from '@/services/store';

import { addressOf, isShelfInScope, shelfOf } from './shelves';
import type { Scope } from './shelves';
import { selectSync } from './slice';
import type { SyncState } from './slice';
import type { OutboxEntry, Saved, Shelf } from './types';

type Shelves = Record<string, Shelf | null> | undefined;
type Entries = Record<string, OutboxEntry> | undefined;

const overlay = weakMapMemoize(
  (entry: OutboxEntry, confirmed: SyncedRecord | undefined, memberId: string): SyncedRecord => {
    const { kind, key, content, createdAt, updatedAt, dismissVersions, refusal } = entry;
    return {
      ...key,
      ...content,
      ...(content && rulesOf(kind).derive?.(content, memberId)),
      rev: entry.baseRev,
      createdAt,
      updatedAt,
      deletedAt: content ? null : updatedAt,
      authorId: entry.authorId === undefined ? memberId : entry.authorId,
      writerId: null,
      otherVersions:
        confirmed?.otherVersions.filter(({ id }) => !dismissVersions?.includes(id)) ?? [],
      pending: true,
      refusal,
    };
  },
);

const listRecords = weakMapMemoize(
  (
    shelves: Shelves,
    entries: Entries,
    memberId: string,
    petId?: string,
    from?: Day,
    to?: Day,
  ): SyncedRecord[] => {
    const records: SyncedRecord[] = [];
    const offer = (record: SyncedRecord): void => {
      const day = record.day as Day | undefined;
      const isOutside = day !== undefined && ((from && day < from) || (to && day > to));
      if (!record.deletedAt && !isOutside && (!petId || record.petId === petId))
        records.push(record);
    };

    for (const [name, shelf] of Object.entries(shelves ?? {})) {
      if (!shelf || !isShelfInScope(name, { petId, from, to })) continue;
      for (const path in shelf) if (!entries?.[path]) offer(shelf[path]!);
    }
    for (const entry of Object.values(entries ?? {})) {
      offer(
        overlay(entry, shelves?.[shelfOf(entry.kind, entry.key, memberId)]?.[entry.path], memberId),
      );
    }
    return records;
  },
);

/** The records in scope that are in memory, in no order. The list changes only when its kind does. */
export function selectRecords<Kind extends KindName>(
  state: MemberState,
  kind: Kind,
  scope: Scope = {},
): readonly Saved<Kind>[] {
  const { shelves, outbox } = selectSync(state);
  const { petId, from, to } = scope;
  return listRecords(
    shelves[kind],
    outbox[kind],
    state.session.profile.id,
    petId,
    from,
    to,
  ) as Saved<Kind>[];
}

/** As the server last sent it, deleted or not. */
export function selectConfirmed(
  state: MemberState,
  kind: KindName,
  key: object,
): SyncedRecord | undefined {
  return selectSync(state).shelves[kind]?.[shelfOf(kind, key, state.session.profile.id)]?.[
    pathOf(kind, key)
  ];
}

export function selectEntry(
  state: MemberState,
  kind: KindName,
  path: string,
): OutboxEntry | undefined {
  return selectSync(state).outbox[kind]?.[path];
}

export function selectRecord<Kind extends KindName>(
  state: MemberState,
  kind: Kind,
  key: KeyOf<Kind>,
): Saved<Kind> | undefined {
  const confirmed = selectConfirmed(state, kind, key);
  const entry = selectEntry(state, kind, pathOf(kind, key));
  const record = entry ? overlay(entry, confirmed, state.session.profile.id) : confirmed;
  return record?.deletedAt ? undefined : (record as Saved<Kind> | undefined);
}

const listUnread = weakMapMemoize(
  (shelves: Shelves, petId?: string, from?: Day, to?: Day): string[] =>
    Object.keys(shelves ?? {}).filter(
      (name) => !shelves?.[name] && isShelfInScope(name, { petId, from, to }),
    ),
);

export function selectUnreadShelves(
  state: MemberState,
  kind: KindName,
  { petId, from, to }: Scope,
): string[] {
  return listUnread(selectSync(state).shelves[kind], petId, from, to);
}

const listMonths = weakMapMemoize((shelves: Shelves, petId: string): string[] =>
  Object.keys(shelves ?? {})
    .filter((name) => isShelfInScope(name, { petId }))
    .map((name) => addressOf(name).part)
    .sort(),
);

/** The months, oldest first, in which a pet has or had confirmed records of a kind keyed by day. */
export function selectStoredMonths(
  state: MemberState,
  kind: KindName,
  petId: string,
): readonly string[] {
  return listMonths(selectSync(state).shelves[kind], petId);
}

const listEntries = weakMapMemoize((outbox: SyncState['outbox']): OutboxEntry[] =>
  Object.values(outbox).flatMap((entries) => Object.values(entries)),
);

export function selectOutbox(state: MemberState): readonly OutboxEntry[] {
  return listEntries(selectSync(state).outbox);
}
