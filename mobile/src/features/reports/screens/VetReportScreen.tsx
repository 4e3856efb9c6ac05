import { countDays, lastDays } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import { findRangeProblem, MOST_REPORT_DAYS } from '@sunpatch/rules/reports/range';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Copy } from '@/components/common/Copy';
import { MomentBox } from '@/components/form/MomentField';
import { Page } from '@/components/layout/Page';
import { Inline } from '@/components/layout/Stack';
import { PetGone, PetSwitch, usePet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { useShareCsv } from '../hooks/useShareCsv';

const QUICK_SPANS = [7, 30, 90, MOST_REPORT_DAYS];

export function VetReportScreen({ route, navigation }: StackProps<'VetReport'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const today = useToday();
  const shareCsv = useShareCsv();
  const lastDay = pet?.passedOn ?? today;
  const [chosen, setRange] = useState<DayRange>();
  const range = chosen ?? lastDays(30, lastDay);
  const problem = findRangeProblem(range, today);
  const count = useRecords('assessment', { petId, ...range }).records.length;
  if (!pet) return <PetGone />;

  return (
    <Page
      title={t('report.title')}
      footer={
        <ActionButton
          glyph="share-outline"
          label={t('report.shareCsv')}
          disabled={problem !== null || count === 0}
          onPress={() => shareCsv(pet, range)}
        />
      }
    >
      <PetSwitch pet={pet} onChoose={(id) => navigation.setParams({ petId: id })} />
      <Copy variant="quiet">{t('report.intro')}</Copy>
      <Inline wrap role="radiogroup" aria-label={t('trends.range')}>
        {QUICK_SPANS.map((span) => (
          <ChoiceChip
            key={span}
            label={t('report.lastDays', { count: span })}
            chosen={range.to === lastDay && countDays(range) === span}
            onPress={() => setRange(lastDays(span, lastDay))}
          />
        ))}
      </Inline>
      <MomentBox
        mode="day"
        label={t('report.from')}
        latest={today}
        value={range.from}
        onChange={(from) => from && setRange({ ...range, from })}
      />
      <MomentBox
        mode="day"
        label={t('report.to')}
        latest={today}
        value={range.to}
        onChange={(to) => to && setRange({ ...range, to })}
        error={problem ? t(`report.problem.${problem}`, { most: MOST_REPORT_DAYS }) : undefined}
      />
      {!problem && (
        <Callout
          tone="blue"
          glyph="document-text-outline"
          message={count > 0 ? t('report.holds', { count }) : t('report.nothing')}
        />
      )}
    </Page>
  );
}
