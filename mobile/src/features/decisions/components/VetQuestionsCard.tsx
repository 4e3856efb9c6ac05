import { Fragment, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { TickBox } from '@/components/common/TickBox';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { OtherVersions } from '@/features/syncStatus';
import { useSync } from '@/sync';

import { useJottings } from '../hooks/useJottings';
import { TextRecordButton } from './TextRecordButton';

export function VetQuestionsCard({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const questions = useJottings('vetQuestion', petId);
  // A question ticked on this visit stays in view, so that a slip is easy to take back.
  const [folded, setFolded] = useState(
    () => new Set(questions.filter(({ asked }) => asked).map(({ id }) => id)),
  );
  const shown = questions.filter(({ id, asked }) => !(asked && folded.has(id)));

  return (
    <Card title={t('vetQuestions.title')} testID="vet-questions">
      <Copy variant="quiet">
        {t(shown.length > 0 ? 'vetQuestions.hint' : 'vetQuestions.empty')}
      </Copy>
      {shown.map((question) => (
        <Fragment key={question.id}>
          <Inline gap="tight">
            <TickBox
              label={t('vetQuestions.asked', { text: question.text })}
              ticked={question.asked}
              onChange={(asked) => sync.save('vetQuestion', { ...question, asked })}
            />
            <Stack gap="hair" fill>
              <Copy color={question.asked ? palette.quiet : undefined}>{question.text}</Copy>
              <Inline>
                <PendingTag of={question} />
              </Inline>
            </Stack>
            <TextRecordButton kind="vetQuestion" petId={petId} record={question} />
          </Inline>
          <OtherVersions kind="vetQuestion" record={question} />
        </Fragment>
      ))}
      <TextRecordButton kind="vetQuestion" petId={petId} />
      {shown.length < questions.length && (
        <ActionButton
          variant="link"
          label={t('vetQuestions.showAsked', { count: questions.length - shown.length })}
          onPress={() => setFolded(new Set())}
        />
      )}
    </Card>
  );
}
