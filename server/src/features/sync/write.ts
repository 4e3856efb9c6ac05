import { Refusal } from '@sunpatch/rules/refusals';
import { rulesOf, streamOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { MAX_OTHER_VERSIONS, MOST_STAMP_LEAD_MS } from '@sunpatch/rules/sync/records';
import type { Fields, SyncedRecord, Write } from '@sunpatch/rules/sync/records';
import { resolveWrite } from '@sunpatch/rules/sync/resolve';
import { randomUUID } from 'node:crypto';

import { assertRole, requirePet } from '../../access/streams';
import type { Database } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { belongedToDeletedAccount } from '../accounts/deletedMarks';
import { predatesRestore } from './epoch';
import { clearAuthor } from './erase';
import { storageOf, streamFieldOf } from './registry';
import { readStanding, swapRow } from './rows';
import type { Standing } from './rows';
import type { WriteAttempt } from './storedKind';

/** A write whose key and content have passed their schemas. */
export type MemberWrite = Write & { memberId: string; kind: KindName; key: Fields };

function assertStampHasCome(updatedAt: string): void {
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

/** Runs the kind's checks on a winning write, and returns the column values to store. */
async function buildCheckedRow(
  db: Database,
  write: MemberWrite,
  standing: Standing,
): Promise<Fields> {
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
    // Used only by a kind that has an `id` column outside its key.
    id: stored?.id ?? randomUUID(),
    createdAt: live?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: content ? null : updatedAt,
    authorId: await resolveAuthorId(db, write, standing),
    writerId,
    ...content,
    ...(content && rulesOf(kind).derive?.(content, memberId)),
  };
}

/** An account deletion can commit between a write's access check and its upsert. */
async function clearAuthorIfDeleted(
  db: Database,
  petId: string,
  authorId: string | null,
): Promise<void> {
  if (authorId && (await belongedToDeletedAccount(db, authorId))) {
    await clearAuthor(db, petId, authorId);
  }
}

/** The only code path that writes or deletes a member's synced record. Returns the winning record. */
export async function writeRecord(
  { db, events }: ServerParts,
  write: MemberWrite,
): Promise<SyncedRecord> {
  const { kind, key, content, memberId } = write;
  const rules = rulesOf(kind);
  const streamId = streamOf(kind, key, memberId);
  const streamField = streamFieldOf(kind);
  const rowKey = { [streamField]: streamId, ...key };

  assertStampHasCome(write.updatedAt);
  const petId = (key.petId ?? content?.petId) as string | null | undefined;
  if (petId === memberId) throw Refusal.notFound('that pet');
  if (petId && content && rules.stream === 'member') await requirePet(db, memberId, petId);

  // Optimistic concurrency: the loop repeats only if another write committed first.
  for (;;) {
    const standing = await readStanding(db, kind, rowKey, memberId);
    assertRole(standing?.role, storageOf(kind).ownerOnly ? 'owner' : 'carer');
    const { stored } = standing;
    if (stored && stored[streamField] !== streamId) throw Refusal.notFound();

    const { winner, otherVersions, changes } = resolveWrite(stored, write, rules.keptText);
    if (stored && !changes) return stored;
    if (otherVersions.length > MAX_OTHER_VERSIONS) {
      throw new Refusal('conflict', 'This has too many other versions. Please dismiss some first.');
    }
    const fields = winner === 'write' ? await buildCheckedRow(db, write, standing) : stored;
    // In V8, an object literal that starts with a spread is several times slower to extend.
    const row = Object.assign({}, fields, rowKey, { otherVersions });
    const record = await swapRow(db, kind, row, stored?.rev ?? 0);
    if (!record) continue;

    events.emit('streamChanged', streamId);
    // An owner's deletion ends the stream, so the upsert would have failed.
    const isOwnerAuthored = standing.role === 'owner' && record.authorId === memberId;
    if (!isOwnerAuthored) await clearAuthorIfDeleted(db, streamId, record.authorId);
    return record;
  }
}
