import { and, eq, inArray, isNotNull, isNull, ne, notExists, or } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { forgetAddress } from '../accounts/codes';
import { markAccountDeleted } from '../accounts/deletedMarks';
import { profiles } from '../accounts/tables';
import { allowanceUses } from '../allowances/tables';
import { forgetInCircles } from '../circle/membership';
import { eraseCommunityWriting } from '../community/eraseWriting';
import { leaveConversations } from '../messages/leave';
import { moderatorActions } from '../moderation/tables';
import { endPetStream } from '../pets/deletePet';
import { releaseMemberPhotos, removePhotos } from '../photos/remove';
import { recordRemoval } from '../removals/record';
import { streamMembers, streams } from '../sync/tables';

type Leaving = { memberId: string; eraseWords: boolean };

/** Whom to tell, and which files to remove, once the deletion is committed. */
type Aftermath = { photoKeys: string[]; carers: string[]; petIds: string[]; partners: string[] };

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

/** Returns the carers who lose a pet. */
async function endOwnPets(tx: Queries, memberId: string): Promise<string[]> {
  const owned = await tx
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
  const holders: string[] = [];
  for (const { petId } of owned) holders.push(...(await endPetStream(tx, petId)));
  return holders.filter((id) => id !== memberId);
}

async function eraseRows(tx: Queries, { memberId, eraseWords }: Leaving): Promise<Aftermath> {
  const streamIds = await lockStreams(tx, memberId);
  const aftermath = {
    photoKeys: await releaseMemberPhotos(tx, memberId),
    carers: await endOwnPets(tx, memberId),
    petIds: await forgetInCircles(tx, memberId),
    partners: await leaveConversations(tx, memberId, { eraseSent: eraseWords }),
  };
  if (eraseWords) await eraseCommunityWriting(tx, memberId);
  await tx.delete(moderatorActions).where(eq(moderatorActions.targetId, memberId));
  await tx.delete(allowanceUses).where(eq(allowanceUses.subject, memberId));
  await tx.delete(profiles).where(eq(profiles.id, memberId));

  // An ended stream stays only while some carer's devices may still need telling.
  const holders = tx.select().from(streamMembers).where(eq(streamMembers.streamId, streams.id));
  const isForsaken = and(
    inArray(streams.id, streamIds),
    isNotNull(streams.endedAt),
    notExists(holders),
  );
  await tx.delete(streams).where(or(eq(streams.id, memberId), isForsaken));
  return aftermath;
}

/**
 * Final, and safe to repeat. The rows go in one transaction, which also marks the photos, so the
 * sweep removes any file that a crash leaves behind.
 */
export async function deleteAccount(parts: ServerParts, leaving: Leaving): Promise<void> {
  const { memberId, eraseWords } = leaving;
  const aftermath = await parts.db.transaction(async (tx) => {
    const [member] = await tx
      .select()
      .from(profiles)
      .where(eq(profiles.id, memberId))
      .for('update');
    await markAccountDeleted(tx, memberId);
    if (!member) return null;
    await forgetAddress(parts, tx, member.email);
    return eraseRows(tx, leaving);
  });
  if (!aftermath) return;

  const { events } = parts;
  events.emit('sessionEnded', memberId);
  events.emit('conversationsChanged', aftermath.partners);
  for (const carerId of aftermath.carers) events.emit('memberChanged', carerId);
  for (const petId of aftermath.petIds) events.emit('streamChanged', petId);
  await Promise.all([
    recordRemoval(parts, { kind: 'account', memberId, eraseWords }),
    removePhotos(parts, aftermath.photoKeys),
  ]);
}
