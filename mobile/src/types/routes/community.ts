import type { PostContent, PostFilter } from '@sunpatch/rules/community/posts';

export type CommunityTabParams = Pick<PostFilter, 'type'> | undefined;

export type CommunityRoutes = {
  Post: { postId: string };
  /** `prefill` starts a post from something else, such as a tribute. Its body may be too long. */
  Compose: { prefill?: Partial<PostContent> } | undefined;
  EditPost: { postId: string };
  PostSearch: undefined;
  MemberProfile: { memberId: string };
  Guidelines: undefined;
  BlockedMembers: undefined;
  ModerationQueue: undefined;
};
