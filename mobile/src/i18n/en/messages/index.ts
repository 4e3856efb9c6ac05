export const messagesStrings = {};
