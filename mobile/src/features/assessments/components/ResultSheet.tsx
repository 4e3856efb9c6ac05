import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Sheet } from '@/components/modal/Sheet';
import type { Saved } from '@/sync';

import { DayReason, DayTotal, LowScoreCallout } from './DayOutcome';

export function ResultSheet({
  entry,
  onDone,
}: {
  entry: Saved<'assessment'>;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('assessment.saved')} onClose={onDone}>
      <DayTotal entry={entry} large />
      <DayReason entry={entry} />
      <LowScoreCallout entry={entry} onLeave={onDone} />
      <ActionButton label={t('common.done')} onPress={onDone} />
    </Sheet>
  );
}
