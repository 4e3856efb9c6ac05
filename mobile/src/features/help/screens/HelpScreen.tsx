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

const hasNumbers = (pet: HeldPet): boolean => Boolean(pet.vetPhone || pet.outOfHoursPhone);

const haveSameNumbers = (a: HeldPet, b: HeldPet): boolean =>
  a.vetPhone === b.vetPhone && a.outOfHoursPhone === b.outOfHoursPhone;

/** Returns `selectedPet` if living (else the first living pet), then others with distinct numbers. */
function getListedPets(pets: HeldPet[], selectedPet: HeldPet | undefined): HeldPet[] {
  const livingPets = pets.filter(({ status }) => status === 'living');
  const firstPet = selectedPet?.status === 'living' ? selectedPet : livingPets[0];
  const listedPets = firstPet ? [firstPet] : [];
  for (const pet of livingPets.filter(hasNumbers)) {
    if (!listedPets.some((listedPet) => haveSameNumbers(listedPet, pet))) listedPets.push(pet);
  }
  return listedPets;
}

export function HelpScreen({ route, navigation }: StackProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const [region, setRegion] = useKept<HelpRegion>('helpRegion');
  const [selectedPet] = useChosenPet();
  const pets = getListedPets(usePets(), selectedPet);
  const areAllPetsRemembered = selectedPet !== undefined && pets.length === 0;

  const buildEditAction = ({ id: petId, name }: HeldPet) => ({
    label: t('common.edit'),
    'aria-label': t('help.editNumbers', { name }),
    onPress: () => navigation.navigate('VetNumbers', { petId }),
  });

  return (
    <HelpPage
      initialTopic={areAllPetsRemembered ? 'grief' : route.params?.topic}
      selectedRegion={region}
      onSelectRegion={setRegion}
    >
      {pets.map((pet) => (
        <Card
          key={pet.id}
          tone="blue"
          title={t('help.petsVet', { name: pet.name })}
          action={pet.isOwn && hasNumbers(pet) ? buildEditAction(pet) : undefined}
        >
          <VetCallRows pet={pet} />
        </Card>
      ))}
    </HelpPage>
  );
}
