import type { CheckIn } from '@sunpatch/rules/circle/kind';
import type { Paged } from '@sunpatch/rules/paging';

import { keepValue } from '@/services/storage/useKept';
import type { MemberThunk } from '@/services/store';

import { selectCircle, selectUnsentFor } from './selectors';

export const CHECK_INS = 'checkIns';

/**
 * Dispatch after a completed sync. Fetches the other members' check-ins, and records this member's
 * unless the outbox still holds an entry for a shared pet.
 */
export function exchangeCheckIns(): MemberThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const state = getState();
    const hasUnsentEntries = selectCircle(state).some(
      ({ petId }) => selectUnsentFor(state, petId).length > 0,
    );
    const method = hasUnsentEntries || state.session.profile.suspended ? 'GET' : 'POST';
    // A failed request keeps the stored times, which can only understate how recent a sync was.
    const response = await client
      .request<Paged<CheckIn>>({ method, url: '/check-ins' })
      .catch(() => null);
    if (response) await dispatch(keepValue(CHECK_INS, response.data.items));
  };
}
