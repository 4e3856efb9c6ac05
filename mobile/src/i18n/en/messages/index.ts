import { composer } from './messages';

export const messagesStrings = { composer };
