import { MOST_PETS } from '@sunpatch/rules/limits';
import { Refusal } from '@sunpatch/rules/refusals';

import { assertMayEndCarer, findPlace } from '../../access/circles';
import { requirePet } from '../../access/streams';
import { takeTurn } from '../../db/locks';
import type { ServerParts } from '../../parts';
import { recordRemoval } from '../removals/record';
import { endCarer, lockCircle, passOwnership } from './membership';
import { hasRoomForPet } from './places';

type Change = { callerId: string; petId: string; memberId: string };

/** The owner removes a carer, or a carer leaves. */
export async function removeCarer(
  parts: ServerParts,
  { callerId, petId, memberId }: Change,
): Promise<void> {
  const wasEnded = await parts.db.transaction(async (tx) => {
    await lockCircle(tx, petId);
    await assertMayEndCarer(tx, callerId, petId, memberId);
    return endCarer(tx, petId, memberId);
  });
  if (!wasEnded) return;
  parts.events.emit('memberChanged', memberId);
  parts.events.emit('streamChanged', petId);
  await recordRemoval(parts, { kind: 'carer', petId, memberId });
}

export async function handOver(
  parts: ServerParts,
  { callerId, petId, memberId }: Change,
): Promise<void> {
  const wasPassed = await parts.db.transaction(async (tx) => {
    await takeTurn(tx, `pets:${memberId}`);
    await lockCircle(tx, petId);
    const place = await findPlace(tx, memberId, petId);
    const isDone = place?.role === 'owner';
    await requirePet(tx, callerId, petId, isDone ? 'carer' : 'owner');
    if (isDone) return false;
    if (!place || place.endedAt) throw Refusal.notFound('that carer');
    if (!(await hasRoomForPet(tx, memberId, 'owner'))) {
      throw new Refusal('conflict', `Their account already holds ${MOST_PETS} pets.`);
    }
    return passOwnership(tx, petId, memberId);
  });
  if (!wasPassed) return;
  parts.events.emit('streamChanged', petId);
  await recordRemoval(parts, { kind: 'handover', petId, memberId });
}
