import { weightSeries } from '@sunpatch/rules/care/measures';
import type { MeasurePoint } from '@sunpatch/rules/care/measures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeldPet } from '@/features/pets';
import { useFormats } from '@/hooks/useFormats';

import { useMeasureHistory } from '../hooks/useMeasureHistory';
import { HistoryList } from './HistoryList';
import { LatestCard } from './LatestCard';
import { MeasureChart } from './MeasureChart';

export function WeightHistory({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const history = useMeasureHistory(pet, 'weight');
  const { unit, points } = weightSeries(history.entries, history.range);
  const latest = points.at(-1);

  function describeChange(first: MeasurePoint, last: MeasurePoint): string {
    const day = formats.day(first.day, 'medium');
    const change = Number((last.value - first.value).toFixed(3));
    if (first === last) return day;
    if (change === 0) return t('measures.weight.same', { day });
    const amount = t('measures.weight.amount', { value: Math.abs(change), unit });
    return t(change > 0 ? 'measures.weight.up' : 'measures.weight.down', { amount, day });
  }

  return (
    <HistoryList
      pet={pet}
      history={history}
      wordsOf={(entry) => ({
        title: t('measures.weight.amount', { value: entry.value, unit: entry.unit }),
      })}
      summary={
        latest && (
          <LatestCard
            title={t('measures.weight.latest', { name: pet.name })}
            value={latest.value}
            unit={unit}
            detail={describeChange(points[0]!, latest)}
          />
        )
      }
      chart={
        <MeasureChart
          title={t('measures.weight.chart', { unit })}
          range={history.range}
          points={points}
        />
      }
    />
  );
}
