import { accountsFeature } from './accounts';
import { assessmentsFeature } from './assessments';
import { circleFeature } from './circle';
import { communityFeature } from './community';
import { discoverFeature } from './discover';
import type { Feature } from './feature';
import { messagesFeature } from './messages';
import { moderationFeature } from './moderation';
import { ownDataFeature } from './ownData';
import { petsFeature } from './pets';
import { photosFeature } from './photos';
import { planFeature } from './plan';
import { syncFeature } from './sync';
import { unreadMailFeature } from './unreadMail';
import { webPagesFeature } from './webPages';

export const FEATURES: Feature[] = [
  accountsFeature,
  petsFeature,
  syncFeature,
  assessmentsFeature,
  photosFeature,
  planFeature,
  circleFeature,
  communityFeature,
  moderationFeature,
  discoverFeature,
  messagesFeature,
  unreadMailFeature,
  ownDataFeature,
  webPagesFeature,
];
