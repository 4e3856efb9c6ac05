import {
  groupCode,
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  MOST_CARERS,
} from '@sunpatch/rules/circle/invites';
import type { NewInvite, OpenInvite } from '@sunpatch/rules/circle/invites';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import { requirePet } from '../../access/streams';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import type { RecurringJob } from '../feature';
import { lockCircle } from './membership';
import { countCarers } from './places';
import { invites } from './tables';

const SHOWN = { id: invites.id, createdAt: invites.createdAt, expiresAt: invites.expiresAt };

export function hashInviteCode({ settings }: ServerParts, code: string): string {
  return createHmac('sha256', settings.AUTH_SECRET).update(`invite ${code}`).digest('hex');
}

export function listOpenInvites(db: Queries, petId: string): Promise<OpenInvite[]> {
  return db
    .select(SHOWN)
    .from(invites)
    .where(and(eq(invites.petId, petId), isNull(invites.acceptedBy), gt(invites.expiresAt, NOW)))
    .orderBy(invites.createdAt);
}

/** An open invitation holds a place, so that nobody is sent a code to a circle that is full. */
export function createInvite(
  parts: ServerParts,
  ownerId: string,
  petId: string,
): Promise<NewInvite> {
  const code = Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

  return parts.db.transaction(async (tx) => {
    await lockCircle(tx, petId);
    await requirePet(tx, ownerId, petId, 'owner');
    const taken = (await countCarers(tx, petId)) + (await listOpenInvites(tx, petId)).length;
    if (taken >= MOST_CARERS) {
      throw new Refusal(
        'conflict',
        `A circle has room for ${MOST_CARERS} carers. Please cancel a code or remove someone first.`,
      );
    }
    const [invite] = await tx
      .insert(invites)
      .values({
        petId,
        codeHash: hashInviteCode(parts, code),
        expiresAt: sql`now() + make_interval(hours => ${INVITE_DAYS * 24})`,
      })
      .returning(SHOWN);
    return { ...invite!, code: groupCode(code) };
  });
}

export async function cancelInvite(db: Queries, petId: string, id: string): Promise<void> {
  await db.delete(invites).where(and(eq(invites.petId, petId), eq(invites.id, id)));
}

export const sweepInvites: RecurringJob = {
  name: 'sweep-invites',
  cron: '41 3 * * *',
  async run({ db }) {
    await db.delete(invites).where(lt(invites.expiresAt, NOW));
  },
};
