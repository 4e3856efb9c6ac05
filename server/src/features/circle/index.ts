import type { Feature } from '../feature';

export const circleFeature: Feature = {};
