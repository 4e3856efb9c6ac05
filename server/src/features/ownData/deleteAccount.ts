import { and, eq, inArray, isNotNull, isNull, ne, notExists, or } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { forgetAddress } from '../accounts/codes';
import { markAccountDeleted } from '../accounts/deletedMarks';
import { profiles } from '../accounts/tables';
import { allowanceUses } from '../allowances/tables';
import { anonymizeInCircles } from '../circle/membership';
import { invites } from '../circle/tables';
import { eraseCommunityWriting } from '../community/eraseWriting';
import { leaveConversations } from '../messages/leave';
import { moderatorActions } from '../moderation/tables';
import { endPetStream } from '../pets/deletePet';
import { releaseMemberPhotos, removePhotos } from '../photos/remove';
import { recordRemoval } from '../removals/record';
import { streamMembers, streams } from '../sync/tables';

type DeletionRequest = { memberId: string; eraseWords: boolean };

/** The files to remove, and the members and streams to notify, after the commit. */
type PostCommitWork = {
  photoKeys: string[];
  carerIds: string[];
  petIds: string[];
  conversationPartnerIds: string[];
};

/** Holds back writes and hand-overs in every stream that the member ever held. */
async function lockStreams(tx: Queries, memberId: string): Promise<string[]> {
  const held = await tx
    .select({ id: streams.id })
    .from(streams)
    .innerJoin(streamMembers, eq(streamMembers.streamId, streams.id))
    .where(eq(streamMembers.memberId, memberId))
    .orderBy(streams.id)
    .for('no key update', { of: streams });
  return held.map(({ id }) => id);
}

/** Deletes the pets that `memberId` owns, with their invitations. Returns their carers' ids. */
async function deleteOwnedPets(tx: Queries, memberId: string): Promise<string[]> {
  const ownedPets = await tx
    .select({ petId: streamMembers.streamId })
    .from(streamMembers)
    .where(
      and(
        eq(streamMembers.memberId, memberId),
        ne(streamMembers.streamId, memberId),
        eq(streamMembers.role, 'owner'),
        isNull(streamMembers.endedAt),
      ),
    );
  const streamMemberIds: string[] = [];
  for (const { petId } of ownedPets) {
    streamMemberIds.push(...(await endPetStream(tx, petId)));
    await tx.delete(invites).where(eq(invites.petId, petId));
  }
  return streamMemberIds.filter((id) => id !== memberId);
}

async function deleteMemberRows(
  tx: Queries,
  { memberId, eraseWords }: DeletionRequest,
): Promise<PostCommitWork> {
  const streamIds = await lockStreams(tx, memberId);
  const work = {
    photoKeys: await releaseMemberPhotos(tx, memberId),
    carerIds: await deleteOwnedPets(tx, memberId),
    petIds: await anonymizeInCircles(tx, memberId),
    conversationPartnerIds: await leaveConversations(tx, memberId, { eraseSent: eraseWords }),
  };
  if (eraseWords) await eraseCommunityWriting(tx, memberId);
  await tx.delete(moderatorActions).where(eq(moderatorActions.targetId, memberId));
  await tx.delete(allowanceUses).where(eq(allowanceUses.subject, memberId));
  await tx.delete(profiles).where(eq(profiles.id, memberId));

  // An ended stream is kept as a tombstone only while a carer's membership references it.
  const memberships = tx.select().from(streamMembers).where(eq(streamMembers.streamId, streams.id));
  const isOrphaned = and(
    inArray(streams.id, streamIds),
    isNotNull(streams.endedAt),
    notExists(memberships),
  );
  await tx.delete(streams).where(or(eq(streams.id, memberId), isOrphaned));
  return work;
}

/**
 * Irreversible and idempotent. One transaction deletes the rows and expires the photos, so
 * `sweepPhotos` removes any file that remains after a crash.
 */
export async function deleteAccount(parts: ServerParts, request: DeletionRequest): Promise<void> {
  const { memberId, eraseWords } = request;
  const work = await parts.db.transaction(async (tx) => {
    const [member] = await tx
      .select()
      .from(profiles)
      .where(eq(profiles.id, memberId))
      .for('update');
    await markAccountDeleted(tx, memberId);
    if (!member) return null;
    await forgetAddress(parts, tx, member.email);
    return deleteMemberRows(tx, request);
  });
  if (!work) return;

  const { events } = parts;
  events.emit('sessionEnded', memberId);
  events.emit('conversationsChanged', work.conversationPartnerIds);
  for (const carerId of work.carerIds) events.emit('memberChanged', carerId);
  for (const petId of work.petIds) events.emit('streamChanged', petId);
  await Promise.all([
    recordRemoval(parts, { kind: 'account', memberId, eraseWords }),
    removePhotos(parts, work.photoKeys),
  ]);
}
