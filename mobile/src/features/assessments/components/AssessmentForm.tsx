import { useNavigation } from '@react-navigation/native';
import { assessmentKind } from '@sunpatch/rules/assessments/kind';
import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import type { Day } from '@sunpatch/rules/days';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ContentOf, KeyOf } from '@sunpatch/rules/sync/kinds';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { DraftCallout } from '@/components/form/DraftCallout';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useFormats } from '@/hooks/useFormats';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

import { useLastEntry } from '../hooks/useLastEntry';
import { AssessmentFooter } from './AssessmentFooter';
import { ScoreCard } from './ScoreCard';

type Props = { pet: HeldPet; day: Day; initialEntry: Saved<'assessment'> | undefined };

type StartFromLastProps = KeyOf<'assessment'> & { form: CheckedForm<ContentOf<'assessment'>> };

const BLANK_SCORES = Object.fromEntries(SCORE_ITEMS.map((item) => [item, null]));

function StartFromLastButton({ petId, day, form }: StartFromLastProps): ReactNode {
  const { t } = useTranslation();
  const lastEntry = useLastEntry(petId, day);
  if (!lastEntry) return null;
  return (
    <ActionButton
      small
      variant="soft"
      label={t('assessment.startFromLast')}
      onPress={() =>
        form.setValue(
          'scores',
          { ...lastEntry.scores },
          { shouldDirty: true, shouldValidate: true },
        )
      }
    />
  );
}

function AssessmentFormView({ pet, day, initialEntry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  const dayLabel = useFormats().day(day, 'weekdayAndDay');
  const form = useCheckedForm(assessmentKind.content, {
    scores: initialEntry?.scores ?? BLANK_SCORES,
    note: initialEntry?.note ?? '',
  });
  const draft = useDraft(form, `assessment/${pet.id}/${day}`, initialEntry?.rev);
  const recordKey = { petId: pet.id, day };

  async function deleteAssessment(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('assessment.deleteTitle'),
      body: t('assessment.deleteBody', { day: dayLabel }),
    });
    if (!isConfirmed) return;
    await sync.remove('assessment', recordKey);
    draft.forget();
    navigation.goBack();
  }

  return (
    <Page
      title={t('assessment.title', { name: pet.name })}
      footer={<AssessmentFooter form={form} draft={draft} recordKey={recordKey} />}
    >
      <Inline spread wrap>
        <Stack gap="hair">
          <Copy variant="strong">{dayLabel}</Copy>
          <Copy variant="small">{t('assessment.higherIsBetter')}</Copy>
        </Stack>
        {!initialEntry && <StartFromLastButton {...recordKey} form={form} />}
      </Inline>
      <DraftCallout draft={draft} />
      {SCORE_ITEMS.map((item) => (
        <ScoreCard key={item} control={form.control} item={item} />
      ))}
      <TextField
        control={form.control}
        name="note"
        label={t('assessment.note')}
        placeholder={t('assessment.noteExample')}
        most={MOST_CHARACTERS.assessmentNote}
        lines={4}
      />
      <Copy variant="small">{t('assessment.credit')}</Copy>
      {initialEntry && (
        <ActionButton
          variant="dangerLink"
          label={t('assessment.delete')}
          onPress={deleteAssessment}
        />
      )}
    </Page>
  );
}

// `initialEntry` is not compared, so that saving does not re-render the form behind the result sheet.
export const AssessmentForm = memo(
  AssessmentFormView,
  (previous, next) => previous.pet === next.pet && previous.day === next.day,
);
