import { circle } from './circle';

export const careStrings = { circle };
