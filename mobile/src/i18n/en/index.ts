import { careStrings } from './care';
import { communityStrings } from './community';
import { coreStrings } from './core';
import { insightStrings } from './insight';
import { lifeStrings } from './life';
import { messagesStrings } from './messages';
import { planStrings } from './plan';
import { settingsStrings } from './settings';

export const en = {
  ...coreStrings,
  ...lifeStrings,
  ...planStrings,
  ...communityStrings,
  ...messagesStrings,
  ...settingsStrings,
  ...careStrings,
  ...insightStrings,
};
