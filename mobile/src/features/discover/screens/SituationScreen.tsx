import { situationFields } from '@sunpatch/rules/accounts/profile';
import type { ProfileChange } from '@sunpatch/rules/accounts/profile';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { Stack } from '@/components/layout/Stack';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';
import { useChangeProfile, useProfile } from '@/services/session/hooks';
import { useDraft } from '@/services/storage/useDraft';
import type { StackProps } from '@/types/routes';

import { PersonCard } from '../components/PersonCard';
import { SituationFields } from '../components/SituationFields';

const situationSchema = object(situationFields);

export function SituationScreen({ navigation }: StackProps<'Situation'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const profile = useProfile();
  const changeProfile = useChangeProfile();
  const form = useCheckedForm(situationSchema, {
    stage: profile.stage,
    conditions: profile.conditions,
  });
  const draft = useDraft(form, 'situation');
  const { control } = form;
  const [stage, conditions] = useWatch({ control, name: ['stage', 'conditions'] });

  async function saveSituation(change: ProfileChange): Promise<void> {
    await changeProfile(change);
    draft.forget();
    toast(t('discover.saved'));
    navigation.goBack();
  }

  return (
    <Page
      title={t('discover.situation')}
      footer={<SubmitButton form={form} onSave={saveSituation} />}
    >
      <DraftCallout draft={draft} />
      <SituationFields
        control={control}
        stageLabel={t('discover.stage')}
        conditionsLabel={t('discover.conditions')}
      />
      {profile.discoverable ? (
        <Stack>
          <Copy variant="label">{t('discover.seenByOthers')}</Copy>
          <PersonCard person={{ ...profile, stage, conditions }} />
        </Stack>
      ) : (
        <Callout tone="plain" glyph="lock-closed-outline" message={t('discover.keptPrivate')} />
      )}
    </Page>
  );
}
