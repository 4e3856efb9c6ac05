import type { Stage } from '../accounts/profile';
import type { Condition } from '../conditions';

/** What others read in place of a name that can't be shown. */
export const NAMELESS = {
  deleted: 'Deleted member',
  hidden: 'Hidden member',
  unnamed: 'New member',
} as const;

/** Who wrote something. A deleted member has no id. */
export type Byline = { id: string | null; displayName: string; isExpert: boolean };

/** A member as others see them. Stage and conditions show only while discovery is on. */
export type PublicProfile = Byline & {
  id: string;
  bio: string | null;
  stage: Stage | null;
  conditions: Condition[];
};

/** `blocked` says whether the viewer has blocked this member, and never the reverse. */
export type ViewedProfile = PublicProfile & { blocked: boolean };

export type BlockedMember = Byline & { id: string; blockedAt: string };
