import { useNavigation } from '@react-navigation/native';
import { hasEnded } from '@sunpatch/rules/care/schedule';
import { shiftDay } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { CutOffWarning } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';
import { useRecords } from '@/sync';

import { DoseList } from './DoseList';

export function TodaysDoses({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useHomeClock(pet.timeZone);
  const petId = pet.id;
  const { records: medicines } = useRecords('medicine', { petId });
  const { records: doses } = useRecords('dose', { petId, from: today, to: today });
  const isTreated = medicines.some(({ schedule }) => !hasEnded(schedule, shiftDay(today, -1)));
  if (!isTreated && doses.length === 0) return <CutOffWarning pet={pet} />;

  return (
    <Card
      testID="todays-doses"
      title={t('doses.todays')}
      action={{
        label: t('doses.historyLink'),
        'aria-label': t('doses.history'),
        onPress: () => navigation.navigate('DoseHistory', { petId }),
      }}
    >
      <DoseList pet={pet} day={today} />
    </Card>
  );
}
