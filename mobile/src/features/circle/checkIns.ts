import type { CheckIn } from '@sunpatch/rules/circle/kind';
import type { Paged } from '@sunpatch/rules/paging';

import { keepValue } from '@/services/storage/useKept';
import type { MemberThunk } from '@/services/store';

import { selectCircle, selectUnsentFor } from './selectors';

export const CHECK_INS = 'checkIns';

/**
 * Fetches when the others last synced. After a sync that left nothing unsent, it also tells them
 * of this one. Resolves to whether the server answered.
 */
export function swapCheckIns({
  justSynced,
}: {
  justSynced: boolean;
}): MemberThunk<Promise<boolean>> {
  return async (dispatch, getState, { client }) => {
    const state = getState();
    const isAllSent = selectCircle(state).every(
      ({ petId }) => selectUnsentFor(state, petId).length === 0,
    );
    const tells = justSynced && isAllSent && !state.session.profile.suspended;
    // A failure leaves the older times on show, which errs on the side of care.
    const reply = await client
      .request<Paged<CheckIn>>({ method: tells ? 'POST' : 'GET', url: '/check-ins' })
      .catch(() => null);
    if (reply) await dispatch(keepValue(CHECK_INS, reply.data.items));
    return reply !== null;
  };
}
