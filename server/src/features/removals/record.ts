import { randomUUID } from 'node:crypto';

import type { ServerParts } from '../../parts';
import { appliedRemovals } from './tables';

export type Removal =
  | { kind: 'account'; memberId: string; eraseWords: boolean }
  | { kind: 'pet'; petId: string }
  /** The carer was removed, or left. */
  | { kind: 'carer'; petId: string; memberId: string }
  /** `memberId` is the new owner. Without this, the pet would go with the old owner's account. */
  | { kind: 'handover'; petId: string; memberId: string };

export type RecordedRemoval = Removal & { id: string; at: string };

export const REMOVALS_FOLDER = 'removals';

/**
 * Notes a removal outside the database, so that restoring a backup can't undo it: in the media
 * store, and in the log for when that is lost too. Call it after the commit. It never fails,
 * since the removal has happened either way.
 */
export async function recordRemoval({ db, media, log }: ServerParts, what: Removal): Promise<void> {
  const removal: RecordedRemoval = { id: randomUUID(), at: new Date().toISOString(), ...what };
  log.child({}, { level: 'info' }).info({ removal }, 'removal');
  await Promise.all([
    db.insert(appliedRemovals).values({ id: removal.id }),
    media.put(`${REMOVALS_FOLDER}/${removal.id}.json`, JSON.stringify({ removal })),
  ]).catch((fault: unknown) => log.error({ fault }, 'removal may be in the log alone'));
}
