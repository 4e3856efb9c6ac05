import { BlockedMembersScreen, GuidelinesScreen } from '@/features/safety';
import type { ScreenTable } from '@/types/routes';
import type { CommunityRoutes } from '@/types/routes/community';

export const communityScreens: Partial<ScreenTable<CommunityRoutes>> = {
  Guidelines: GuidelinesScreen,
  BlockedMembers: BlockedMembersScreen,
};
