import { STAGES } from '@sunpatch/rules/accounts/profile';
import type { ProfileChange } from '@sunpatch/rules/accounts/profile';
import { CONDITIONS, conditionsField } from '@sunpatch/rules/conditions';
import { choice } from '@sunpatch/rules/input/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { ChipField } from '@/components/form/ChipField';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { Stack } from '@/components/layout/Stack';
import { usePets } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';
import { useChangeProfile, useProfile } from '@/services/session/hooks';
import { useDraft } from '@/services/storage/useDraft';
import type { StackProps } from '@/types/routes';

import { PersonCard } from '../components/PersonCard';

const situationSchema = object({ stage: choice(STAGES), conditions: conditionsField });

export function SituationScreen({ navigation }: StackProps<'Situation'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const pets = usePets();
  const profile = useProfile();
  const changeProfile = useChangeProfile();
  const form = useCheckedForm(situationSchema, {
    stage: profile.stage,
    conditions: profile.conditions,
  });
  const draft = useDraft(form, 'situation');
  const { control } = form;
  const [stage, conditions] = useWatch({ control, name: ['stage', 'conditions'] });
  const suggested = CONDITIONS.filter(
    (each) => !conditions.includes(each) && pets.some((pet) => pet.conditions.includes(each)),
  );

  async function save(change: ProfileChange): Promise<void> {
    await changeProfile(change);
    draft.forget();
    toast(t('discover.saved'));
    navigation.goBack();
  }

  return (
    <Page title={t('discover.situation')} footer={<SubmitButton form={form} onSave={save} />}>
      <DraftCallout draft={draft} />
      <ChipField
        control={control}
        name="stage"
        label={t('discover.stage')}
        options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <ChipField
        control={control}
        name="conditions"
        label={t('discover.conditions')}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
      />
      {suggested.length > 0 && (
        <Callout
          glyph="paw-outline"
          message={t('discover.suggestion', {
            conditions: suggested.map((each) => t(`conditions.${each}`)).join(', '),
          })}
          action={{
            label: t('discover.addSuggested'),
            onPress: () =>
              form.setValue('conditions', [...conditions, ...suggested], { shouldDirty: true }),
          }}
        />
      )}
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
