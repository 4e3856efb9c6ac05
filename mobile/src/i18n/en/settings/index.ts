import { ownData } from './ownData';
import { credits, settings } from './settings';

export const settingsStrings = { settings, credits, ownData };
