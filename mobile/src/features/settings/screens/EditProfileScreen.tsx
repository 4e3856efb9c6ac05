import type { ProfileChange } from '@sunpatch/rules/accounts/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineCallout } from '@/components/common/OfflineCallout';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { SituationFields } from '@/features/discover';
import { IntroductionFields } from '@/features/signIn';
import { useToast } from '@/hooks/useToast';
import { useChangeProfile, useIsOnline } from '@/services/session/hooks';
import { useDraft } from '@/services/storage/useDraft';
import type { StackProps } from '@/types/routes';

import { useOwnProfileForm } from '../hooks/useOwnProfileForm';

export function EditProfileScreen({ navigation }: StackProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const changeProfile = useChangeProfile();
  const form = useOwnProfileForm();
  const draft = useDraft(form, 'profile');

  async function saveProfile(change: ProfileChange): Promise<void> {
    await changeProfile(change);
    draft.forget();
    toast(t('settings.profileSaved'));
    navigation.goBack();
  }

  return (
    <Page title={t('settings.profile')} footer={<SubmitButton form={form} onSave={saveProfile} />}>
      {!isOnline && <OfflineCallout message={t('settings.profileOffline')} />}
      <DraftCallout draft={draft} />
      <IntroductionFields form={form} />
      <SituationFields
        control={form.control}
        stageLabel={t('settings.stage')}
        conditionsLabel={t('settings.conditions')}
        conditionsHint={t('settings.onlyIfDiscoverable')}
      />
    </Page>
  );
}
