export type MessagesRoutes = {
  /** Given a member, it opens the conversation with them, starting one if there is none. */
  Conversation: { conversationId: string } | { memberId: string };
  Discover: undefined;
  Situation: undefined;
};
