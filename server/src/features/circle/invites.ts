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
import { randomUUID } from 'node:crypto';

import { requirePet } from '../../access/streams';
import { computeHmac } from '../../computeHmac';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import type { RecurringJob } from '../feature';
import { lockCircle } from './membership';
import { countCarers } from './places';
import { invites } from './tables';

const SHOWN = { id: invites.id, createdAt: invites.createdAt, expiresAt: invites.expiresAt };

export function hashInviteCode({ settings }: ServerParts, code: string): string {
  return computeHmac(settings, `invite ${code}`);
}

export function listOpenInvites(db: Queries, petId: string): Promise<OpenInvite[]> {
  return db
    .select(SHOWN)
    .from(invites)
    .where(and(eq(invites.petId, petId), isNull(invites.acceptedBy), gt(invites.expiresAt, NOW)))
    .orderBy(invites.createdAt);
}

/** Derived with `AUTH_SECRET`, so that a retry returns the same code although only its hash is stored. */
function deriveInviteCode({ settings }: ServerParts, petId: string, inviteId: string): string {
  const digest = Buffer.from(computeHmac(settings, `invite-code ${petId} ${inviteId}`), 'hex');
  return [...digest.subarray(0, INVITE_LENGTH)]
    .map((byte) => INVITE_ALPHABET[byte % INVITE_ALPHABET.length])
    .join('');
}

/** Open invitations count toward `MOST_CARERS`, so that no code leads to a full circle. */
async function assertBelowCarerLimit(tx: Queries, petId: string): Promise<void> {
  const carerCount = await countCarers(tx, petId);
  const openInvites = await listOpenInvites(tx, petId);
  if (carerCount + openInvites.length < MOST_CARERS) return;
  throw new Refusal(
    'conflict',
    `A circle has room for ${MOST_CARERS} carers. Please cancel a code or remove someone first.`,
  );
}

/** Idempotent for a repeated `id`. */
export function createInvite(
  parts: ServerParts,
  ownerId: string,
  petId: string,
  id: string = randomUUID(),
): Promise<NewInvite> {
  const code = deriveInviteCode(parts, petId, id);
  const codeHash = hashInviteCode(parts, code);

  return parts.db.transaction(async (tx) => {
    await lockCircle(tx, petId);
    await requirePet(tx, ownerId, petId, 'owner');
    const [existing] = await tx.select(SHOWN).from(invites).where(eq(invites.codeHash, codeHash));
    if (existing) return { ...existing, code: groupCode(code) };

    await assertBelowCarerLimit(tx, petId);
    const expiresAt = sql`now() + make_interval(hours => ${INVITE_DAYS * 24})`;
    const [created] = await tx
      .insert(invites)
      .values({ id, petId, codeHash, expiresAt })
      .onConflictDoNothing()
      .returning(SHOWN);
    if (!created) throw new Refusal('conflict', 'That id is already in use.');
    return { ...created, code: groupCode(code) };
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
