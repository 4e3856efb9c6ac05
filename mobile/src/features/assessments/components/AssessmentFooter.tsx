import { useNavigation } from '@react-navigation/native';
import { assertDayHasCome } from '@sunpatch/rules/assessments/kind';
import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { localDay } from '@sunpatch/rules/days';
import type { ContentOf, KeyOf } from '@sunpatch/rules/sync/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { SubmitButton } from '@/components/form/SubmitButton';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import type { Draft } from '@/services/storage/useDraft';
import { useRecord, useSync } from '@/sync';

import { ResultSheet } from './ResultSheet';

type Props = {
  form: CheckedForm<ContentOf<'assessment'>>;
  draft: Draft;
  recordKey: KeyOf<'assessment'>;
};

/** Shows the count of scored items and the Save button, then the result sheet after a save. */
export function AssessmentFooter({ form, draft, recordKey }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const { record: entry } = useRecord('assessment', recordKey);
  const [isSaved, setIsSaved] = useState(false);
  const scores = useWatch({ control: form.control, name: 'scores' });
  const scoredCount = Object.values(scores).filter(Number.isInteger).length;

  async function saveAssessment(content: ContentOf<'assessment'>): Promise<void> {
    if (!entry) assertDayHasCome(recordKey.day, localDay());
    await sync.save('assessment', { ...recordKey, ...content }, { basedOn: draft.basedOn });
    draft.forget();
    setIsSaved(true);
  }

  return (
    <>
      <Copy variant="small" centered>
        {t('assessment.scoredCount', { scored: scoredCount, items: SCORE_ITEMS.length })}
      </Copy>
      <SubmitButton form={form} onSave={saveAssessment} />
      {entry && isSaved && <ResultSheet entry={entry} onDone={() => navigation.goBack()} />}
    </>
  );
}
