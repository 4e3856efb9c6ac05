import { settings } from './settings';

export const settingsStrings = { settings };
