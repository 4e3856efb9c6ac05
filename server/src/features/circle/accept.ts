import { MOST_PETS } from '@sunpatch/rules/limits';
import { Refusal } from '@sunpatch/rules/refusals';
import type { RefusalCode } from '@sunpatch/rules/refusals';
import { and, eq, gt } from 'drizzle-orm';

import { findPlace, mayShareCircle } from '../../access/circles';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { refundAllowances, spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { hashInviteCode } from './invites';
import { admitCarer, findOwner, lockCircle } from './membership';
import { hasRoomForPet } from './places';
import { invites } from './tables';

const GUESSES: Allowance = {
  name: 'invite_guess',
  most: 10,
  hours: 1,
  refusal: (wait) => `Several codes haven’t worked. You can try another in ${wait}.`,
};

const NO_SUCH_CODE =
  'That code doesn’t work. It may be mistyped, used or expired. Please check it, or ask for a new one.';

function refuse(code: RefusalCode, message: string): Refusal {
  return new Refusal(code, message, { fields: { code: message } });
}

async function findInvite(tx: Queries, codeHash: string): Promise<typeof invites.$inferSelect> {
  const [invite] = await tx
    .select()
    .from(invites)
    .where(and(eq(invites.codeHash, codeHash), gt(invites.expiresAt, NOW)));
  if (!invite) throw refuse('wrong_code', NO_SUCH_CODE);
  return invite;
}

async function join(tx: Queries, memberId: string, codeHash: string): Promise<string> {
  await lockCircle(tx, (await findInvite(tx, codeHash)).petId);
  // Read again, since whoever held the lock may have used it.
  const { id, petId, createdAt, acceptedBy } = await findInvite(tx, codeHash);
  const ownerId = await findOwner(tx, petId);
  const place = await findPlace(tx, memberId, petId);
  const isIn = place?.endedAt === null;

  if (isIn && acceptedBy === memberId) return petId;
  // A spare code from before someone was removed must not let them back in.
  const isOutdated = place?.endedAt && place.endedAt >= createdAt;
  if (!ownerId || acceptedBy || isOutdated) throw refuse('wrong_code', NO_SUCH_CODE);
  if (isIn)
    throw refuse('conflict', 'You already care for this pet. The code is for someone else.');
  if (!(await mayShareCircle(tx, ownerId, memberId))) {
    throw refuse('blocked', 'You can’t join this member’s care circle.');
  }
  if (!(await hasRoomForPet(tx, memberId, 'carer'))) {
    throw refuse('conflict', `An account can help with up to ${MOST_PETS} pets.`);
  }

  await tx.update(invites).set({ acceptedBy: memberId }).where(eq(invites.id, id));
  await admitCarer(tx, petId, memberId);
  return petId;
}

/** Returns the pet's id. Whoever used a code can send it again, in case the reply was lost. */
export async function acceptInvite(
  parts: ServerParts,
  memberId: string,
  code: string,
): Promise<string> {
  const { db, events } = parts;
  // In a transaction of its own, or a wrong guess would roll back its cost.
  const guess = await db.transaction((tx) => spendAllowance(tx, GUESSES, memberId));
  const petId = await db.transaction((tx) => join(tx, memberId, hashInviteCode(parts, code)));
  await refundAllowances(db, [guess]);
  events.emit('memberChanged', memberId);
  events.emit('streamChanged', petId);
  return petId;
}
