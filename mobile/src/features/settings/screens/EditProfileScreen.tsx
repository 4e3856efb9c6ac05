import type { ProfileChange } from '@sunpatch/rules/accounts/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { IntroductionFields, useIntroductionForm } from '@/features/signIn';
import { useToast } from '@/hooks/useToast';
import { useChangeProfile } from '@/services/session/hooks';
import { useDraft } from '@/services/storage/useDraft';
import type { StackProps } from '@/types/routes';

export function EditProfileScreen({ navigation }: StackProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const changeProfile = useChangeProfile();
  const form = useIntroductionForm();
  const draft = useDraft(form, 'profile');

  async function save(change: ProfileChange): Promise<void> {
    await changeProfile(change);
    draft.forget();
    toast(t('settings.profileSaved'));
    navigation.goBack();
  }

  return (
    <Page title={t('settings.profile')} footer={<SubmitButton form={form} onSave={save} />}>
      <DraftCallout draft={draft} />
      <IntroductionFields form={form} />
    </Page>
  );
}
