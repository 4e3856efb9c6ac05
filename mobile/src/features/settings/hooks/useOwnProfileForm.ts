import { introductionSchema, situationFields } from '@sunpatch/rules/accounts/profile';
import type { InferType } from 'yup';

import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/services/session/hooks';

const schema = introductionSchema.shape(situationFields);

type OwnProfileForm = CheckedForm<InferType<typeof schema>>;

export function useOwnProfileForm(): OwnProfileForm {
  const { displayName, bio, stage, conditions } = useProfile();
  return useCheckedForm(schema, {
    displayName: displayName ?? '',
    bio: bio ?? '',
    stage,
    conditions,
  });
}
