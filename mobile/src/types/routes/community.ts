import type { PostContent, PostFilter } from '@sunpatch/rules/community/posts';

export type CommunityTabParams = Pick<PostFilter, 'type'> | undefined;

type ComposeParams = {
  /** Content copied from a tribute. Its `body` can exceed the length limit. */
  prefill?: Partial<PostContent>;
  /** The hub's filter, which preselects `type` and `condition`. */
  filter?: Pick<PostFilter, 'type' | 'condition'>;
};

export type CommunityRoutes = {
  Post: { postId: string };
  Compose: ComposeParams;
  EditPost: { postId: string };
  PostSearch: undefined;
  MemberProfile: { memberId: string };
  Guidelines: undefined;
  BlockedMembers: undefined;
  ModerationQueue: undefined;
};
