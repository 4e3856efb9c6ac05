import { useNavigation } from '@react-navigation/native';
import { lifeKinds } from '@sunpatch/rules/life/kinds';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { ToggleRow } from '@/components/common/ToggleRow';
import { DraftCallout } from '@/components/form/DraftCallout';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToast } from '@/hooks/useToast';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

import { useYearlyReminderPreference } from '../hooks/useYearlyReminderPreference';

type Props = { pet: HeldPet; initialMilestone?: Saved<'milestone'> };

/** Edits `initialMilestone`, or creates a milestone when it is undefined. */
export function MilestoneForm({ pet, initialMilestone }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useDevice();
  const showToast = useToast();
  const sync = useSync();
  const reminderPreference = useYearlyReminderPreference(pet);
  // Captured on mount, so the edit can still be saved if another device deletes the record.
  const [milestone] = useState(initialMilestone);
  const form = useCheckedForm(lifeKinds.milestone.content, {
    title: milestone?.title ?? '',
    date: milestone?.date ?? '',
    yearlyReminder: milestone?.yearlyReminder ?? false,
  });
  const draft = useDraft(form, `milestone/${pet.id}/${milestone?.id ?? 'new'}`);
  const { control } = form;
  const { value: yearlyReminder, onChange: setYearlyReminder } = useController({
    control,
    name: 'yearlyReminder',
  }).field;

  function closeScreen(): void {
    draft.forget();
    navigation.goBack();
  }

  async function saveMilestone(content: ContentOf<'milestone'>): Promise<void> {
    await sync.save('milestone', { ...content, petId: pet.id, id: milestone?.id ?? newId() });
    closeScreen();
  }

  async function deleteMilestone(target: Saved<'milestone'>): Promise<void> {
    await sync.remove('milestone', target);
    showToast(t('dates.deleted'), {
      label: t('common.undo'),
      onPress: () => sync.save('milestone', target),
    });
    closeScreen();
  }

  return (
    <Page
      title={t(milestone ? 'dates.edit' : 'dates.add')}
      footer={<SubmitButton form={form} onSave={saveMilestone} />}
    >
      <DraftCallout draft={draft} />
      <TextField
        control={control}
        name="title"
        label={t('dates.title')}
        placeholder={t('dates.titlePlaceholder', { name: pet.name })}
      />
      <MomentField control={control} name="date" mode="day" label={t('dates.date')} />
      <ToggleRow
        glyph="notifications-outline"
        title={t('dates.yearlyReminder')}
        value={yearlyReminder}
        onChange={setYearlyReminder}
      />
      {yearlyReminder && !reminderPreference.enabled && (
        <Callout
          glyph="notifications-off-outline"
          message={t(`dates.remindersDisabled.${pet.status}`)}
          action={{
            label: t('dates.enableReminders'),
            onPress: () => reminderPreference.set(true),
          }}
        />
      )}
      {milestone && (
        <ActionButton
          variant="dangerLink"
          label={t('dates.delete')}
          onPress={() => deleteMilestone(milestone)}
        />
      )}
    </Page>
  );
}
