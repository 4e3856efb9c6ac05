import { shiftMonth } from '@sunpatch/rules/assessments/calendar';
import { localDay, monthOf } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { rulesOf, streamOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';

/** Which records of a kind. Days count only for kinds whose key has one. */
export type Scope = { petId?: string; from?: Day; to?: Day };

type ShelfAddress = { kind: KindName; streamId: string; part: string };

export const SHELF_PREFIX = 'rows/';

const SPREAD = 32;

// Android reads at most 2 MB from one key, so each kind is split by something that never changes.
function partOf(kind: KindName, key: object): string {
  const { fields } = rulesOf(kind).key;
  const { day, id, petId } = key as Record<'day' | 'id' | 'petId', string>;
  if ('day' in fields) return monthOf(day);
  if ('id' in fields) return String(parseInt(id.slice(0, 2), 16) % SPREAD);
  return 'petId' in fields ? petId : 'all';
}

export function shelfOf(kind: KindName, key: object, memberId: string): string {
  return `${SHELF_PREFIX}${kind}/${streamOf(kind, key, memberId)}/${partOf(kind, key)}`;
}

export function addressOf(shelf: string): ShelfAddress {
  const [, kind, streamId, part] = shelf.split('/');
  return { kind, streamId, part } as ShelfAddress;
}

export function isShelfInScope(shelf: string, { petId, from, to }: Scope): boolean {
  const { kind, streamId, part } = addressOf(shelf);
  const rules = rulesOf(kind);
  if (petId && rules.stream === 'pet' && streamId !== petId) return false;
  if (!('day' in rules.key.fields)) return true;
  return (!from || part >= monthOf(from)) && (!to || part <= monthOf(to));
}

/** Everything but older months and on-demand kinds, so that launch doesn't slow as years pass. */
export function shelvesForLaunch(shelves: string[]): string[] {
  const from = `${shiftMonth(monthOf(localDay()), -1)}-01`;
  return shelves.filter(
    (shelf) => !rulesOf(addressOf(shelf).kind).onDemand && isShelfInScope(shelf, { from }),
  );
}
