import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { useChosenPet, usePets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useKept } from '@/services/storage/useKept';
import type { StackProps } from '@/types/routes';

import { HelpPage } from '../components/HelpPage';
import { VetCallRows } from '../components/VetCallRows';
import type { HelpRegion } from '../phoneLines';

const numbersOf = (pet: HeldPet): string => [pet.vetPhone, pet.outOfHoursPhone].join('');

/** The chosen pet, and any other living pet who has numbers that aren't on the page already. */
function petsToShow(pets: HeldPet[], chosen: HeldPet | undefined): HeldPet[] {
  const living = pets
    .filter(({ status }) => status === 'living')
    .sort((a, b) => Number(b === chosen) - Number(a === chosen));
  const numbers = living.map(numbersOf);
  return living.filter((_, at) => at === 0 || (numbers[at] && numbers.indexOf(numbers[at]) === at));
}

export function HelpScreen({ route, navigation }: StackProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const [region, setRegion] = useKept<HelpRegion>('helpRegion');
  const [chosen] = useChosenPet();
  const pets = petsToShow(usePets(), chosen);
  const allAreRemembered = chosen !== undefined && pets.length === 0;

  const editing = ({ id: petId, name }: HeldPet) => ({
    label: t('common.edit'),
    'aria-label': t('help.editNumbers', { name }),
    onPress: () => navigation.navigate('VetNumbers', { petId }),
  });

  return (
    <HelpPage
      griefFirst={route.params?.topic === 'grief' || allAreRemembered}
      chosenRegion={region}
      onChooseRegion={setRegion}
    >
      {pets.map((pet) => (
        <Card
          key={pet.id}
          tone="blue"
          title={t('help.petsVet', { name: pet.name })}
          action={pet.isOwn && numbersOf(pet) ? editing(pet) : undefined}
        >
          <VetCallRows pet={pet} />
        </Card>
      ))}
    </HelpPage>
  );
}
