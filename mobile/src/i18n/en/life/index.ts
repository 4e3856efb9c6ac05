import { pets, vetNumbers } from './pets';
import { photos } from './photos';

export const lifeStrings = { pets, photos, vetNumbers };
