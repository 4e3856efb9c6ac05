import { pets } from './pets';

export const lifeStrings = { pets };
