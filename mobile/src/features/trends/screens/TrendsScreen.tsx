import { TREND_SPANS, trendOf } from '@sunpatch/rules/assessments/trend';
import type { TrendSpan } from '@sunpatch/rules/assessments/trend';
import { lastDays } from '@sunpatch/rules/days';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Segments } from '@/components/common/Segments';
import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { TrendSummary } from '../components/TrendSummary';

export function TrendsScreen({ route }: StackProps<'Trends'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const today = useToday();
  const [span, setSpan] = useState<TrendSpan>(30);
  const range = lastDays(span, pet?.passedOn ?? today);
  const { records, ready } = useRecords('assessment', { petId, ...range });
  const trend = trendOf(records, range);
  if (!pet) return <PetGone />;

  return (
    <Page title={t('trends.title')}>
      <Segments
        label={t('trends.range')}
        options={TREND_SPANS.map((value) => ({ value, label: t('trends.span', { count: value }) }))}
        value={span}
        onChange={setSpan}
      />
      {!ready && <Waiting />}
      {ready && trend.hasEnoughDays && <TrendSummary name={pet.name} trend={trend} />}
      {ready && !trend.hasEnoughDays && (
        <BlankSlate
          glyph="analytics-outline"
          title={t('trends.tooFew')}
          body={t('trends.tooFewBody')}
        />
      )}
    </Page>
  );
}
