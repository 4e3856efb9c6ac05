import { object } from 'yup';
import type { InferType } from 'yup';

import { conditionsField } from '../conditions';
import type { Condition } from '../conditions';
import { choice, flag, optionalText, text } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';

export const STAGES = ['senior_care', 'end_of_life', 'grieving', 'remembrance'] as const;

export type Stage = (typeof STAGES)[number];

/** A member as they see themselves. */
export type Profile = {
  id: string;
  email: string;
  displayName: string | null;
  bio: string | null;
  stage: Stage;
  conditions: Condition[];
  discoverable: boolean;
  isExpert: boolean;
  isModerator: boolean;
  suspended: boolean;
  /** Hidden by moderators: others see no name or bio. */
  hidden: boolean;
  createdAt: string;
  /** Rises with each change, so that a late reply can't undo a newer one. */
  rev: number;
};

export const introductionSchema = object({
  displayName: text({
    least: 2,
    most: MOST_CHARACTERS.displayName,
    missing: 'Please enter a name.',
  }),
  bio: optionalText(MOST_CHARACTERS.bio),
});

export const situationFields = { stage: choice(STAGES), conditions: conditionsField };

export const profileChangeSchema = introductionSchema
  .shape({ ...situationFields, discoverable: flag() })
  .partial();

export type ProfileChange = InferType<typeof profileChangeSchema>;
