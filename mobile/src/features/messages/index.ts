export { LiveConnection } from './components/LiveConnection';

export const MessagesScreen = (): null => null;
export const ConversationScreen = (): null => null;
export const MessageSettings = (): null => null;
export const useUnreadCount = (): number => 0;
