import type { HomeMoment } from '@sunpatch/rules/care/homeClock';
import type { PropsWithChildren, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DraftCallout } from '@/components/form/DraftCallout';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { HomeTimeNote } from '@/features/doses';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';

import type { MeasureForm } from '../hooks/useMeasureForm';

type Props<Values extends HomeMoment> = PropsWithChildren<
  MeasureForm<Values> & { pet: HeldPet; title: string }
>;

/** What every measure's editor has around its own fields. */
export function EntryPage<Values extends HomeMoment>({
  pet,
  title,
  form,
  draft,
  save,
  children,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { now, today } = useHomeClock(pet.timeZone);
  return (
    <Page title={title} footer={<SubmitButton form={form} onSave={save} />}>
      <DraftCallout draft={draft} />
      {children}
      <MomentField
        control={form.control}
        name={'day' as Path<Values>}
        mode="day"
        latest={today}
        label={t('measures.day')}
      />
      <MomentField
        control={form.control}
        name={'time' as Path<Values>}
        mode="time"
        label={t('measures.time')}
      />
      <HomeTimeNote pet={pet} now={now} />
    </Page>
  );
}
