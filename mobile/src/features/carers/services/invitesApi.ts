import type { NewInvite, OpenInvite } from '@sunpatch/rules/circle/invites';
import type { Paged } from '@sunpatch/rules/paging';

import { serverApi } from '@/services/api/serverApi';

export const invitesApi = serverApi.enhanceEndpoints({ addTagTypes: ['Invites'] }).injectEndpoints({
  endpoints: (build) => ({
    // The number of carers is in the key, so that the list is fetched again when a code is used.
    openInvites: build.query<Paged<OpenInvite>, { petId: string; carerCount: number }>({
      query: ({ petId }) => ({ url: `/pets/${petId}/invites` }),
      providesTags: ['Invites'],
      keepUnusedDataFor: 0,
    }),
    createInvite: build.mutation<NewInvite, string>({
      query: (petId) => ({ method: 'POST', url: `/pets/${petId}/invites` }),
      invalidatesTags: ['Invites'],
    }),
    cancelInvite: build.mutation<null, { petId: string; id: string }>({
      query: ({ petId, id }) => ({ method: 'DELETE', url: `/pets/${petId}/invites/${id}` }),
      invalidatesTags: ['Invites'],
    }),
  }),
});
