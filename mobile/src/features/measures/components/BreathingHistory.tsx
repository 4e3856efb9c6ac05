import { breathingSeries } from '@sunpatch/rules/care/measures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';

import { useBreathingLimit } from '../hooks/useBreathingLimit';
import { useMeasureHistory } from '../hooks/useMeasureHistory';
import { AboveLimitCallout } from './AboveLimitCallout';
import { BreathingLimit } from './BreathingLimit';
import { HistoryList } from './HistoryList';
import { LatestCard } from './LatestCard';
import { MeasureChart } from './MeasureChart';

export function BreathingHistory({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const { when } = useHomeClock(pet.timeZone);
  const history = useMeasureHistory(pet, 'breathing');
  const limit = useBreathingLimit(pet.id);
  const [latest] = history.entries;

  return (
    <HistoryList
      pet={pet}
      history={history}
      wordsOf={({ rate }) => ({
        title: t('measures.breathing.amount', { rate }),
        tag: rate > (limit ?? Infinity) && (
          <Tag tone="monitor" glyph="arrow-up" label={t('measures.breathing.aboveTag')} />
        ),
      })}
      summary={
        latest && (
          <>
            <LatestCard
              title={t('measures.breathing.latest', { name: pet.name })}
              value={latest.rate}
              unit={t('measures.breathing.perMinute')}
              detail={when(latest.at)}
            />
            {pet.status === 'living' && <AboveLimitCallout petId={pet.id} rate={latest.rate} />}
          </>
        )
      }
      chart={
        <MeasureChart
          title={t('measures.breathing.rate')}
          range={history.range}
          points={breathingSeries(history.entries, history.range)}
          limit={limit}
        />
      }
      settings={<BreathingLimit pet={pet} />}
    />
  );
}
