import { MemberProfileScreen, PostScreen, PostSearchScreen } from '@/features/community';
import { ComposeScreen, EditPostScreen } from '@/features/compose';
import { ModerationQueueScreen } from '@/features/moderation';
import { BlockedMembersScreen, GuidelinesScreen } from '@/features/safety';
import type { ScreenTable } from '@/types/routes';
import type { CommunityRoutes } from '@/types/routes/community';

export const communityScreens: ScreenTable<CommunityRoutes> = {
  Post: PostScreen,
  Compose: ComposeScreen,
  EditPost: EditPostScreen,
  PostSearch: PostSearchScreen,
  MemberProfile: MemberProfileScreen,
  Guidelines: GuidelinesScreen,
  BlockedMembers: BlockedMembersScreen,
  ModerationQueue: ModerationQueueScreen,
};
