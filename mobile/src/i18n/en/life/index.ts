import { dates, memories } from './memories';
import { pets, vetNumbers } from './pets';
import { photos } from './photos';
import { passing, remembered, tribute } from './remembering';

export const lifeStrings = {
  dates,
  memories,
  passing,
  pets,
  photos,
  remembered,
  tribute,
  vetNumbers,
};
