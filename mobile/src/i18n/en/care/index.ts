import { circle } from './circle';
import { doses } from './doses';
import { measures, symptoms } from './measures';
import { medicines } from './medicines';

const care = {
  dayAndTime: '{{day}}, {{time}}',
  notYet: 'That time hasn’t come yet.',
};

export const careStrings = { care, circle, doses, measures, medicines, symptoms };
