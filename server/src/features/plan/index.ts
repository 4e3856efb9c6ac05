import type { Feature } from '../feature';

export const planFeature: Feature = {};
