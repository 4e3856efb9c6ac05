import type { Feature } from '../feature';

export const ownDataFeature: Feature = {};
