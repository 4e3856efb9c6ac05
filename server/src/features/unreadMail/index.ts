import type { Feature } from '../feature';

export const unreadMailFeature: Feature = {};
