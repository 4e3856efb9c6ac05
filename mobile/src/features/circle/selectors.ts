import { weakMapMemoize } from '@reduxjs/toolkit';
import { compareText } from '@sunpatch/rules/days';

import type { MemberState } from '@/services/store';
import { selectRecords } from '@/sync';
import type { Saved } from '@/sync';

export type CirclePerson = Saved<'circleMember'>;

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
