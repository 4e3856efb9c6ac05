export { LiveConnection } from './components/LiveConnection';
export { MessageSettings } from './components/MessageSettings';
export { useUnreadCount } from './hooks/useInbox';
export { ConversationScreen } from './screens/ConversationScreen';
export { MessagesScreen } from './screens/MessagesScreen';
