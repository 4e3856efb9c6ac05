import { useNavigation } from '@react-navigation/native';
import { assertDayHasCome, assessmentKind } from '@sunpatch/rules/assessments/kind';
import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { localDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useFormats } from '@/hooks/useFormats';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

import { useLastEntry } from '../hooks/useLastEntry';
import { ResultSheet } from './ResultSheet';
import { ScoreCard } from './ScoreCard';

type Props = { pet: HeldPet; day: Day; entry: Saved<'assessment'> | undefined };
type Answers = ContentOf<'assessment'>;

const BLANK_SCORES = Object.fromEntries(SCORE_ITEMS.map((item) => [item, null]));

function ScoredCount({ control }: { control: Control<Answers> }): ReactNode {
  const { t } = useTranslation();
  const scored = Object.values(useWatch({ control, name: 'scores' })).filter(
    Number.isInteger,
  ).length;
  return (
    <Copy variant="small" centered>
      {t('assessment.scoredCount', { scored, items: SCORE_ITEMS.length })}
    </Copy>
  );
}

export function AssessmentForm({ pet, day, entry }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const sync = useSync();
  const named = useFormats().day(day, 'weekdayAndDay');
  const last = useLastEntry(pet.id, day);
  const form = useCheckedForm(assessmentKind.content, {
    scores: entry?.scores ?? BLANK_SCORES,
    note: entry?.note ?? '',
  });
  const draft = useDraft(form, `assessment/${pet.id}/${day}`, entry?.rev);
  const [saved, setSaved] = useState(false);
  const key = { petId: pet.id, day };

  async function save(answers: Answers): Promise<void> {
    if (!entry) assertDayHasCome(day, localDay());
    await sync.save('assessment', { ...key, ...answers }, { basedOn: draft.basedOn });
    draft.forget();
    setSaved(true);
  }

  async function deleteAssessment(): Promise<void> {
    const isConfirmed = await confirmDelete({
      title: t('assessment.deleteTitle'),
      body: t('assessment.deleteBody', { day: named }),
    });
    if (!isConfirmed) return;
    await sync.remove('assessment', key);
    draft.forget();
    navigation.goBack();
  }

  return (
    <Page
      title={t('assessment.title', { name: pet.name })}
      footer={
        <>
          <ScoredCount control={form.control} />
          <SubmitButton form={form} onSave={save} />
        </>
      }
    >
      <Inline spread wrap>
        <Stack gap="hair">
          <Copy variant="strong">{named}</Copy>
          <Copy variant="small">{t('assessment.higherIsBetter')}</Copy>
        </Stack>
        {last && !entry && (
          <ActionButton
            small
            variant="soft"
            label={t('assessment.startFromLast')}
            onPress={() =>
              form.setValue(
                'scores',
                { ...last.scores },
                { shouldDirty: true, shouldValidate: true },
              )
            }
          />
        )}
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
      {entry && !saved && (
        <ActionButton
          variant="dangerLink"
          label={t('assessment.delete')}
          onPress={deleteAssessment}
        />
      )}
      {entry && saved && <ResultSheet entry={entry} onDone={() => navigation.goBack()} />}
    </Page>
  );
}
