import { object } from 'yup';

import { choice, optionalText, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';

/** A former carer stays listed, so that what they added keeps their name. */
export const CIRCLE_ROLES = ['owner', 'carer', 'former'] as const;

export type CircleRole = (typeof CIRCLE_ROLES)[number];

/** In the pet's stream, so that names are there offline. A pet that was never shared has none. */
export const circleMemberKind = defineKind({
  stream: 'pet',
  path: '/pets/:petId/circle/:memberId',
  key: petKey.shape({ memberId: uuid() }),
  content: object({
    /** Null while moderators hide the profile. */
    name: optionalText(MOST_CHARACTERS.displayName),
    role: choice(CIRCLE_ROLES),
  }),
  serverWritten: true,
});

/** When someone's phone last had everything sent and fetched. */
export type CheckIn = { memberId: string; syncedAt: string };
