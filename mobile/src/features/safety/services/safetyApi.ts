import type { BlockedMember } from '@sunpatch/rules/community/members';
import type { FiledReport, NewReport } from '@sunpatch/rules/moderation/reports';
import type { Paged } from '@sunpatch/rules/paging';

import { BY_CURSOR } from '@/features/remote';
import { serverApi } from '@/services/api/serverApi';

/** A query that provides the tag `Blocks` is fetched again after a block or an unblock. */
export const blockAwareApi = serverApi.enhanceEndpoints({ addTagTypes: ['Blocks'] });

export const safetyApi = blockAwareApi.injectEndpoints({
  endpoints: (build) => ({
    blockedMembers: build.infiniteQuery<Paged<BlockedMember>, void, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ pageParam }) => ({ url: '/blocks', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    setBlocked: build.mutation<null, { memberId: string; blocked: boolean }>({
      query: ({ memberId, blocked }) => ({
        method: blocked ? 'PUT' : 'DELETE',
        url: `/blocks/${memberId}`,
      }),
      invalidatesTags: (_reply, error) => (error ? [] : ['Blocks']),
    }),
    fileReport: build.mutation<FiledReport, NewReport>({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
  }),
});
