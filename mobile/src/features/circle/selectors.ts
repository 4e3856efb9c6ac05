import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareText } from '@sunpatch/rules/days';
import { rulesOf } from '@sunpatch/rules/sync/kinds';

import type { MemberState } from '@/services/store';
import { selectOutbox, selectRecords, selectSync } from '@/sync';
import type { OutboxEntry, Saved } from '@/sync';

export type CirclePerson = Saved<'circleMember'>;

type CutOffReason = 'signedOut' | 'suspended' | 'offline' | 'refused' | 'trouble';

const listPresent = weakMapMemoize((people: readonly CirclePerson[]): CirclePerson[] =>
  people
    // Revision 0 is someone whose joining was lost when the server was restored from a backup.
    .filter(({ role, rev }) => role !== 'former' && rev > 0)
    .sort((a, b) => compareText(b.role, a.role) || compareText(a.createdAt, b.createdAt)),
);

/** Who shares a pet now, the owner first. With no pet named, everyone in any of the member's circles. */
export function selectCircle(state: MemberState, petId?: string): CirclePerson[] {
  return listPresent(selectRecords(state, 'circleMember', { petId }));
}

/** Whether anyone else cares for a pet or, with none named, for any of the member's. */
export function selectIsShared(state: MemberState, petId?: string): boolean {
  return selectCircle(state, petId).some(({ memberId }) => memberId !== state.session.profile.id);
}

/** What a pet's circle has yet to get from this device. */
export function selectUnsentFor(state: MemberState, petId: string): OutboxEntry[] {
  return selectOutbox(state).filter(
    ({ kind, key }) => key.petId === petId && rulesOf(kind).stream === 'pet',
  );
}

/** Why the member's entries for a pet aren't reaching its circle, if they aren't. */
export function selectCutOffReason(state: MemberState, petId: string): CutOffReason | null {
  const { expired, online, profile } = state.session;
  if (expired) return 'signedOut';
  if (profile.suspended) return 'suspended';
  if (!online) return 'offline';
  if (selectUnsentFor(state, petId).some(({ refusal }) => refusal)) return 'refused';
  return selectSync(state).trouble && 'trouble';
}
