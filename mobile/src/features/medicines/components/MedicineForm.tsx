import { useNavigation } from '@react-navigation/native';
import { careKinds } from '@sunpatch/rules/care/kinds';
import type { Medicine } from '@sunpatch/rules/care/medicines';
import type { Schedule } from '@sunpatch/rules/care/schedule';
import { shiftDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { HomeTimeNote } from '@/features/doses';
import type { HeldPet } from '@/features/pets';
import { DeliveryNotice } from '@/features/reminders';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useHomeClock } from '@/hooks/useHomeClock';
import { useDraft } from '@/services/storage/useDraft';

import { useMedicineWrites } from '../hooks/useMedicineWrites';
import type { MedicineValues } from '../hooks/useMedicineWrites';
import { EndMedicine } from './EndMedicine';
import { ScheduleFields } from './ScheduleFields';

type Props = { pet: HeldPet; medicine: Medicine | undefined };

const formSchema = careKinds.medicine.content.omit(['earlier']);

const blankSchedule = (startsOn: Day): Schedule => ({
  repeat: 'daily',
  times: [],
  weekdays: [],
  everyDays: null,
  startsOn,
  endsOn: null,
  stopped: false,
});

export function MedicineForm({ pet, medicine }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now, today } = useHomeClock(pet.timeZone);
  const writes = useMedicineWrites(pet, medicine, today);
  const form = useCheckedForm(formSchema, {
    name: medicine?.name ?? '',
    amount: medicine?.amount ?? '',
    schedule: medicine?.schedule ?? blankSchedule(today),
  });
  const draft = useDraft(form, `medicine/${pet.id}/${medicine?.id ?? 'new'}`);
  const [unconfirmedValues, setUnconfirmedValues] = useState<MedicineValues>();
  const { control } = form;

  function closeForm(): void {
    draft.forget();
    navigation.goBack();
  }

  const saveMedicine = (effectiveFrom: Day, values: MedicineValues): Promise<void> =>
    writes.save(values, effectiveFrom).then(closeForm);

  return (
    <Page
      title={t(medicine ? 'medicines.editTitle' : 'medicines.addTitle')}
      footer={
        <SubmitButton
          form={form}
          onSave={(values) =>
            writes.needsAsking(values) ? setUnconfirmedValues(values) : saveMedicine(today, values)
          }
        />
      }
    >
      <DraftCallout draft={draft} />
      <HomeTimeNote pet={pet} now={now} />
      <TextField
        control={control}
        name="name"
        label={t('medicines.name')}
        placeholder={t('medicines.nameExample')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="amount"
        label={t('medicines.amount')}
        hint={t('medicines.amountHint')}
        autoCorrect={false}
      />
      <ScheduleFields control={control} today={today} />
      <DeliveryNotice willAsk />
      {medicine && (
        <>
          <Copy variant="small">{t('medicines.historyStays')}</Copy>
          <EndMedicine medicine={medicine} today={today} onEnded={closeForm} />
        </>
      )}
      {unconfirmedValues && (
        <ChoiceSheet
          title={t('medicines.whenTitle')}
          onClose={() => setUnconfirmedValues(undefined)}
          choices={[
            {
              glyph: 'sunny-outline',
              title: t('medicines.fromTomorrow'),
              detail: t('medicines.fromTomorrowDetail'),
              onPress: () => saveMedicine(shiftDay(today, 1), unconfirmedValues),
            },
            {
              glyph: 'time-outline',
              title: t('medicines.fromToday'),
              detail: t('medicines.fromTodayDetail'),
              onPress: () => saveMedicine(today, unconfirmedValues),
            },
          ]}
        />
      )}
    </Page>
  );
}
