import { remote } from './remote';
import { safety } from './safety';

export const communityStrings = { remote, safety };
