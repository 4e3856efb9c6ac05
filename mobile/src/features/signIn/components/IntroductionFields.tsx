import { introductionSchema } from '@sunpatch/rules/accounts/profile';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { TextField } from '@/components/form/TextField';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useProfile } from '@/services/session/hooks';

type Introduction = InferType<typeof introductionSchema>;

export function useIntroductionForm(): CheckedForm<Introduction> {
  const { displayName, bio } = useProfile();
  return useCheckedForm(introductionSchema, { displayName: displayName ?? '', bio: bio ?? '' });
}

export function IntroductionFields<Values extends Introduction>({
  form,
}: {
  form: CheckedForm<Values>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name={'displayName' as Path<Values>}
        label={t('signIn.displayName')}
        hint={t('signIn.displayNameHint')}
        most={MOST_CHARACTERS.displayName}
        autoCapitalize="words"
        autoComplete="nickname"
      />
      <TextField
        control={form.control}
        name={'bio' as Path<Values>}
        label={t('signIn.bio')}
        most={MOST_CHARACTERS.bio}
        lines={4}
      />
    </>
  );
}
