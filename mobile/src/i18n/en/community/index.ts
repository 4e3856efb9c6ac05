import { community } from './community';
import { compose } from './compose';
import { moderation } from './moderation';
import { remote } from './remote';
import { safety } from './safety';

export const communityStrings = { community, compose, moderation, remote, safety };
