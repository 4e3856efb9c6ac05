import type {
  ModeratorAction,
  RecordedAction,
  ReportGroup,
} from '@sunpatch/rules/moderation/queue';
import type { Paged } from '@sunpatch/rules/paging';

import { postsApi } from '@/features/community';
import { BY_CURSOR } from '@/features/remote';

export type Decision = { reportId: string; action: ModeratorAction; seenUntil: string };

const CHANGED_BY_AN_ACTION = ['ModeratorActions', 'Feed', 'PostTitles'] as const;

// Reported words are private, so they are never saved, and leave memory with their screen.
const PRIVATE_LIST = { infiniteQueryOptions: BY_CURSOR, keepUnusedDataFor: 0 };

export const moderationApi = postsApi
  .enhanceEndpoints({ addTagTypes: ['ModeratorActions'] })
  .injectEndpoints({
    endpoints: (build) => ({
      openReports: build.infiniteQuery<Paged<ReportGroup>, void, string>({
        ...PRIVATE_LIST,
        query: ({ pageParam }) => ({ url: '/moderation/reports', params: { cursor: pageParam } }),
      }),
      moderatorActions: build.infiniteQuery<Paged<RecordedAction>, void, string>({
        ...PRIVATE_LIST,
        query: ({ pageParam }) => ({ url: '/moderation/actions', params: { cursor: pageParam } }),
        providesTags: ['ModeratorActions'],
      }),
      takeAction: build.mutation<RecordedAction, Decision>({
        query: ({ reportId, action, ...params }) => ({
          method: 'POST',
          url: `/moderation/reports/${reportId}/${action}`,
          params,
        }),
        invalidatesTags: CHANGED_BY_AN_ACTION,
      }),
      undoAction: build.mutation<RecordedAction, string>({
        query: (id) => ({ method: 'POST', url: `/moderation/actions/${id}/undo` }),
        invalidatesTags: CHANGED_BY_AN_ACTION,
      }),
    }),
  });
