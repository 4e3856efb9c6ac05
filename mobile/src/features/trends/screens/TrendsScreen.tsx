import { TREND_SPANS, trendOf } from '@sunpatch/rules/assessments/trend';
import type { TrendSpan } from '@sunpatch/rules/assessments/trend';
import { lastDays } from '@sunpatch/rules/days';
import type { TrendLine } from '@sunpatch/rules/trends/lines';
import { compareWeeks, withBothWeeks } from '@sunpatch/rules/trends/weeks';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { Segments } from '@/components/common/Segments';
import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { PetGone, usePet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/sync';
import type { StackProps } from '@/types/routes';

import { AverageCard } from '../components/AverageCard';
import { LineCard } from '../components/LineCard';
import { StatusCounts } from '../components/StatusCounts';
import { WeeksCard } from '../components/WeeksCard';

export function TrendsScreen({ route, navigation }: StackProps<'Trends'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { petId } = route.params;
  const pet = usePet(petId);
  const today = useToday();
  const [span, setSpan] = useState<TrendSpan>(30);
  const [line, setLine] = useState<TrendLine>('total');
  const range = lastDays(span, pet?.passedOn ?? today);
  const { records, ready } = useRecords('assessment', { petId, ...withBothWeeks(range) });
  const trend = trendOf(records, range);
  if (!pet) return <PetGone />;

  const searchNotes = (): void => navigation.navigate('NoteSearch', { petId });

  return (
    <Page
      title={t('trends.title')}
      actions={[{ glyph: 'search-outline', label: t('noteSearch.open'), onPress: searchNotes }]}
    >
      <Segments
        label={t('trends.range')}
        options={TREND_SPANS.map((value) => ({ value, label: t('trends.span', { count: value }) }))}
        value={span}
        onChange={setSpan}
      />
      {pet.status === 'remembered' && (
        <Copy variant="quiet" centered>
          {t('trends.endsOn', { day: formats.day(range.to, 'full') })}
        </Copy>
      )}
      {!ready && <Waiting />}
      {ready && trend.hasEnoughDays && (
        <>
          <AverageCard name={pet.name} trend={trend} />
          <LineCard petId={petId} trend={trend} line={line} onSelectLine={setLine} />
          <StatusCounts counts={trend.counts} />
          <WeeksCard weeks={compareWeeks(records, range.to)} />
        </>
      )}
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
