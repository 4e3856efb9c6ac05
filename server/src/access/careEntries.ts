import { Refusal } from '@sunpatch/rules/refusals';

import type { StreamRole } from './streams';

type Change = { memberId: string; role: StreamRole; stored: { authorId: string | null } | null };

/** A dose or a measure says who did what, so a carer changes only their own. */
export function assertMayChangeEntry({ memberId, role, stored }: Change): void {
  if (!stored || role === 'owner' || stored.authorId === memberId) return;
  throw new Refusal('forbidden', 'Only the person who recorded this, or the owner, can change it.');
}
