import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';
import { PetGone, PetSwitch, useChosenPet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import type { StackProps } from '@/types/routes';

import { DayDetail } from '../components/DayDetail';
import { MonthGrid } from '../components/MonthGrid';

function PetCalendar({ pet, firstDay }: { pet: HeldPet; firstDay: Day }): ReactNode {
  const navigation = useNavigation();
  const [chosenDay, setChosenDay] = useState(firstDay);
  const [month, setMonth] = useState(monthOf(firstDay));
  const { id: petId, status } = pet;

  const openDay = useCallback(
    (day: Day, isLogged: boolean) => {
      setChosenDay(day);
      if (!isLogged && status === 'living') navigation.navigate('Assessment', { petId, day });
    },
    [navigation, petId, status],
  );

  return (
    <>
      <MonthGrid
        petId={petId}
        month={month}
        chosenDay={chosenDay}
        onMonth={setMonth}
        onDay={openDay}
      />
      {monthOf(chosenDay) === month && <DayDetail pet={pet} day={chosenDay} />}
    </>
  );
}

export function CalendarScreen({ route, navigation }: StackProps<'Calendar'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [pet, choosePet] = useChosenPet();
  if (!pet) return <PetGone />;

  return (
    <Page
      title={t('calendar.title')}
      actions={[
        {
          glyph: 'share-outline',
          label: t('today.vetReport'),
          onPress: () => navigation.navigate('VetReport', { petId: pet.id }),
        },
      ]}
    >
      <PetSwitch pet={pet} onChoose={choosePet} />
      <PetCalendar key={pet.id} pet={pet} firstDay={route.params?.day ?? pet.passedOn ?? today} />
    </Page>
  );
}
