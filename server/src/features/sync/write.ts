import { Refusal } from '@sunpatch/rules/refusals';
import { rulesOf, streamOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { MOST_STAMP_LEAD_MS } from '@sunpatch/rules/sync/records';
import type { Fields, SyncedRecord, Write } from '@sunpatch/rules/sync/records';
import { resolveWrite } from '@sunpatch/rules/sync/resolve';

import { assertRole, requirePet } from '../../access/streams';
import type { Database } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { predatesRestore } from './epoch';
import { storageOf, streamFieldOf } from './registry';
import { readStanding, swapRow } from './rows';
import type { Standing } from './rows';
import type { WriteAttempt } from './storedKind';

/** A write whose key and content have passed their schemas. */
export type MemberWrite = Write & { memberId: string; kind: KindName; key: Fields };

export function assertStampHasCome(updatedAt: string): void {
  if (Date.parse(updatedAt) <= Date.now() + MOST_STAMP_LEAD_MS) return;
  throw new Refusal(
    'clock_ahead',
    'This device’s clock is ahead. Please check its date and time.',
    {
      serverTime: new Date().toISOString(),
    },
  );
}

async function resolveAuthorId(
  db: Database,
  write: MemberWrite,
  { role }: Standing,
): Promise<string | null> {
  if (write.authorId === undefined || role !== 'owner') return write.memberId;
  return (await predatesRestore(db, write.updatedAt)) ? write.authorId : write.memberId;
}

/** The fields that a winning write leaves, once its kind has allowed it. */
async function admit(db: Database, write: MemberWrite, standing: Standing): Promise<Fields> {
  const { kind, key, content, memberId, updatedAt, writerId } = write;
  const { role, passedOn, passingStamp, stored } = standing;
  const storage = storageOf(kind);
  if (storage.closesAtPassing && passedOn && updatedAt > passingStamp!) {
    throw new Refusal(
      'read_only',
      'This pet is remembered, so their care history can’t be changed.',
    );
  }
  const live = stored?.deletedAt === null ? stored : null;
  await storage.check?.({
    db,
    memberId,
    role,
    key,
    content,
    updatedAt,
    stored: live,
    passedOn,
  } as WriteAttempt<KindName>);

  return {
    createdAt: live?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: content ? null : updatedAt,
    authorId: await resolveAuthorId(db, write, standing),
    writerId,
    ...content,
    ...(content && rulesOf(kind).derive?.(content, memberId)),
  };
}

/** The one way that a member's synced record is written or deleted. Returns the winning record. */
export async function writeRecord(
  { db, events }: ServerParts,
  write: MemberWrite,
): Promise<SyncedRecord> {
  const { kind, key, content, memberId } = write;
  const rules = rulesOf(kind);
  const streamId = streamOf(kind, key, memberId);
  const streamField = streamFieldOf(kind);
  const place = { ...key, [streamField]: streamId };

  assertStampHasCome(write.updatedAt);
  const petId = (key.petId ?? content?.petId) as string | null | undefined;
  if (petId === memberId) throw Refusal.notFound('that pet');
  if (petId && content && rules.stream === 'member') await requirePet(db, memberId, petId);

  // A turn is repeated only when another write got in first, so someone always makes progress.
  for (;;) {
    const standing = await readStanding(db, kind, place, memberId);
    assertRole(standing?.role, storageOf(kind).ownerOnly ? 'owner' : 'carer');
    const { stored } = standing;
    if (stored && stored[streamField] !== streamId) throw Refusal.notFound();

    const { winner, otherVersions, changes } = resolveWrite(stored, write, rules.keptText);
    if (stored && !changes) return stored;
    const fields = winner === 'write' ? await admit(db, write, standing) : stored;
    const record = await swapRow(
      db,
      kind,
      { ...fields, ...place, otherVersions },
      stored?.rev ?? 0,
    );
    if (record) {
      events.emit('streamChanged', streamId);
      return record;
    }
  }
}
