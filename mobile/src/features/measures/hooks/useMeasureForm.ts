import { useNavigation } from '@react-navigation/native';
import { homeMoment, instantAtHome } from '@sunpatch/rules/care/homeClock';
import type { HomeMoment } from '@sunpatch/rules/care/homeClock';
import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import { clockTime, day as dayField } from '@sunpatch/rules/input/fields';
import { Refusal } from '@sunpatch/rules/refusals';
import { rulesOf } from '@sunpatch/rules/sync/kinds';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyObjectSchema } from 'yup';

import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import type { Draft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

import type { MeasureEntry } from './useMeasureHistory';

type Reading<Kind extends MeasureKind> = Omit<ContentOf<Kind>, 'at'>;

export type EditorProps<Kind extends MeasureKind> = { pet: HeldPet; entry?: Saved<Kind> };

export type MeasureForm<Values extends HomeMoment> = {
  form: CheckedForm<Values>;
  draft: Draft;
  save: (values: Values) => Promise<void>;
};

/** The form for a new or existing entry: its own fields, and a day and time in the pet's home. */
export function useMeasureForm<Kind extends MeasureKind>(
  kind: Kind,
  { pet, entry }: { pet: HeldPet; entry?: MeasureEntry },
  reading: Record<keyof Reading<Kind>, unknown>,
): MeasureForm<Reading<Kind> & HomeMoment> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useDevice();
  const sync = useSync();
  const [shownAt] = useState(() => entry?.at ?? new Date().toISOString());
  const shown = homeMoment(pet.timeZone, shownAt);
  const schema: AnyObjectSchema = rulesOf(kind)
    .content.omit(['at'])
    .shape({ day: dayField(), time: clockTime() });
  const form = useCheckedForm(schema, { ...reading, ...shown });
  const draft = useDraft(form, `${kind}/${pet.id}/${entry?.id ?? 'new'}`, entry?.rev);

  function instantOf({ day, time }: HomeMoment): string {
    if (day === shown.day && time === shown.time) return shownAt;
    const at = instantAtHome(pet.timeZone, { day, time });
    if (at > Date.now()) throw Refusal.ofField('time', t('care.notYet'));
    return new Date(at).toISOString();
  }

  async function save(values: HomeMoment): Promise<void> {
    const record = { ...values, petId: pet.id, id: entry?.id ?? newId(), at: instantOf(values) };
    await sync.save<MeasureKind>(kind, record as typeof record & MeasureEntry, {
      basedOn: draft.basedOn,
    });
    // The day is part of an entry's key, so one that moves is saved anew.
    if (entry && entry.day !== values.day) await sync.remove<MeasureKind>(kind, entry);
    draft.forget();
    navigation.goBack();
  }

  return { form, draft, save };
}
