import { DiscoverScreen, SituationScreen } from '@/features/discover';
import { ConversationScreen } from '@/features/messages';
import type { ScreenTable } from '@/types/routes';
import type { MessagesRoutes } from '@/types/routes/messages';

export const messagesScreens: ScreenTable<MessagesRoutes> = {
  Conversation: ConversationScreen,
  Discover: DiscoverScreen,
  Situation: SituationScreen,
};
