import { useNavigation } from '@react-navigation/native';
import {
  isWorthSaying,
  noticeOf,
  rangeToJudge,
  thresholdOf,
} from '@sunpatch/rules/decisions/signs';
import type { Threshold } from '@sunpatch/rules/decisions/signs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { VetCallRows } from '@/features/help';
import type { HeldPet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useRecord, useRecords, useSync } from '@/sync';
import type { Saved } from '@/sync';

import { useJottings } from '../hooks/useJottings';
import { useWatchedCount } from '../hooks/useWatchedCount';
import { describeWatched } from '../wording';

type Props = { pet: HeldPet; sign: Saved<'sign'>; threshold: Threshold; count: number };

function ReachedSign({ pet, sign, threshold, count }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const today = useToday();
  const petId = pet.id;
  const key = { petId, signId: sign.id };
  const { record: notice } = useRecord('signNotice', key);
  const { records, ready } = useRecords('assessment', { petId, ...rangeToJudge(threshold, today) });
  if (!ready || !isWorthSaying(threshold, notice, records, today)) return null;

  return (
    <Card tone="cream" testID="sign-reached" title={t('signs.reached')}>
      <Copy variant="quiet">{t('signs.youWrote')}</Copy>
      <Copy variant="reading" style={styles.ownWords}>
        {sign.text}
      </Copy>
      <Copy variant="quiet">
        {t('signs.lately', {
          days: describeWatched(t, threshold.watches, count),
          within: threshold.within,
        })}
      </Copy>
      <Card tone="outline">
        <VetCallRows pet={pet} />
      </Card>
      <ActionButton
        variant="outline"
        label={t('signs.openReport')}
        onPress={() => navigation.navigate('VetReport', { petId })}
      />
      <ActionButton
        variant="link"
        label={t('signs.putAway')}
        onPress={() => sync.save('signNotice', { ...key, ...noticeOf(threshold, today) })}
      />
    </Card>
  );
}

/** Gives the member their own words back when a sign is reached, until they put them away. */
export function SignReachedCard({ pet }: { pet: HeldPet }): ReactNode {
  const countOf = useWatchedCount(pet.id);
  return useJottings('sign', pet.id).map((sign) => {
    const threshold = thresholdOf(sign);
    const count = threshold ? countOf(threshold) : 0;
    if (!threshold || count < threshold.days) return null;
    return <ReachedSign key={sign.id} pet={pet} sign={sign} threshold={threshold} count={count} />;
  });
}

const styles = StyleSheet.create({
  ownWords: {
    paddingLeft: space.medium,
    borderLeftWidth: space.hair,
    borderLeftColor: palette.periwinkle,
  },
});
