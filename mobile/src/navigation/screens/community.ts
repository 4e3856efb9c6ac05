import type { ScreenTable } from '@/types/routes';
import type { CommunityRoutes } from '@/types/routes/community';

export const communityScreens: ScreenTable<CommunityRoutes> = {};
