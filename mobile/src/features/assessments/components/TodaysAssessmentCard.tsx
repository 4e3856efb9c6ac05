import { useNavigation } from '@react-navigation/native';
import { eachDay, lastDays } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { AddedBy } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { OtherVersions } from '@/features/syncStatus';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/sync';

import { DayCell } from './DayCell';
import { DayTotal, LowScoreCallout } from './DayOutcome';
import { WeekRow } from './WeekRow';

export function TodaysAssessmentCard({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const week = lastDays(7, today);
  const { records } = useRecords('assessment', { petId: pet.id, ...week });
  const entries = new Map(records.map((entry) => [entry.day, entry]));
  const entry = entries.get(today);
  const dayLabel = formats.day(today, 'weekdayAndDay');

  const openDay = useCallback(
    (day: Day, isLogged: boolean) => {
      if (isLogged) navigation.navigate('Calendar', { day });
      else navigation.navigate('Assessment', { petId: pet.id, day });
    },
    [navigation, pet.id],
  );

  return (
    <>
      <Card
        tone="blue"
        testID="todays-assessment"
        title={t(entry ? 'today.logged' : 'today.ask', { name: pet.name })}
      >
        <Copy variant="quiet">{entry ? dayLabel : t('today.notLoggedYet', { day: dayLabel })}</Copy>
        {entry && <DayTotal entry={entry} />}
        {entry?.note ? <Copy numberOfLines={3}>{entry.note}</Copy> : null}
        {entry && <AddedBy record={entry} />}
        <WeekRow days={eachDay(week)}>
          {(day) => (
            <DayCell
              day={day}
              caption={formats.day(day, 'weekdayLetter')}
              entry={entries.get(day)}
              ringed={day === today}
              onPress={openDay}
            />
          )}
        </WeekRow>
        {entry && <LowScoreCallout entry={entry} />}
        <ActionButton
          variant={entry ? 'outline' : 'primary'}
          label={t(entry ? 'today.edit' : 'today.log')}
          onPress={() => navigation.navigate('Assessment', { petId: pet.id, day: today })}
        />
      </Card>
      {entry && <OtherVersions kind="assessment" record={entry} />}
    </>
  );
}
