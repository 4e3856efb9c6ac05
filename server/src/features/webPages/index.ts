import type { Feature } from '../feature';

export const webPagesFeature: Feature = {};
