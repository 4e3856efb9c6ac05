import type { Feature } from '../feature';
import { mailUnread } from './mailUnread';
import { unsubscribeRoutes } from './unsubscribe';

export const unreadMailFeature: Feature = { openRoutes: unsubscribeRoutes, jobs: [mailUnread] };
