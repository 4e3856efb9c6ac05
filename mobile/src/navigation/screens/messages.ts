import type { ScreenTable } from '@/types/routes';
import type { MessagesRoutes } from '@/types/routes/messages';

export const messagesScreens: ScreenTable<MessagesRoutes> = {};
