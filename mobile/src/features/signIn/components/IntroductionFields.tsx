import { introductionSchema } from '@sunpatch/rules/accounts/profile';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/services/session/hooks';

type IntroductionForm = CheckedForm<InferType<typeof introductionSchema>>;

export function useIntroductionForm(): IntroductionForm {
  const { displayName, bio } = useProfile();
  return useCheckedForm(introductionSchema, { displayName: displayName ?? '', bio: bio ?? '' });
}

export function IntroductionFields({ form }: { form: IntroductionForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label={t('signIn.displayName')}
        hint={t('signIn.displayNameHint')}
        most={MOST_CHARACTERS.displayName}
        autoCapitalize="words"
        autoComplete="nickname"
      />
      <TextField
        control={form.control}
        name="bio"
        label={t('signIn.bio')}
        most={MOST_CHARACTERS.bio}
        lines={4}
      />
    </>
  );
}
