import type { Profile } from '@sunpatch/rules/accounts/profile';
import type { Match } from '@sunpatch/rules/discover/match';
import type { Paged } from '@sunpatch/rules/paging';

import { BY_CURSOR } from '@/features/remote';
import { blockAwareApi } from '@/features/safety';

export const discoverApi = blockAwareApi.injectEndpoints({
  endpoints: (build) => ({
    // The server knows the stage and conditions. As the argument, a change in them starts a new list.
    matches: build.infiniteQuery<Paged<Match>, Pick<Profile, 'stage' | 'conditions'>, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/discover', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
      keepUnusedDataFor: 0,
    }),
  }),
});
