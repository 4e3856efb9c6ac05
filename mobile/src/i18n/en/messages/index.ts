import { discover } from './discover';
import { composer, messages } from './messages';

export const messagesStrings = { composer, messages, discover };
