import type { PublicProfile } from '../community/members';
import type { Condition } from '../conditions';

/** A member in Discover, with what they have in common with the viewer. */
export type Match = PublicProfile & { sharedConditions: Condition[]; sameStage: boolean };
