export const MessagesScreen = (): null => null;
export const MessageSettings = (): null => null;
export const LiveConnection = (): null => null;
export const useUnreadCount = (): number => 0;
