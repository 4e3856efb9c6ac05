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

const isLiving = (pet: HeldPet): boolean => pet.status === 'living';

const hasNumbers = (pet: HeldPet): boolean => Boolean(pet.vetPhone || pet.outOfHoursPhone);

const haveSameNumbers = (a: HeldPet, b: HeldPet): boolean =>
  a.vetPhone === b.vetPhone && a.outOfHoursPhone === b.outOfHoursPhone;

/**
 * Returns one living pet (`selectedPet` if possible), then each other pet with distinct numbers.
 * A remembered pet is included only while selected, since aftercare starts with a call to its vet.
 */
function getListedPets(pets: HeldPet[], selectedPet: HeldPet | undefined): HeldPet[] {
  const firstPet = selectedPet && isLiving(selectedPet) ? selectedPet : pets.find(isLiving);
  const listedPets = firstPet ? [firstPet] : [];
  const candidates = pets.filter((pet) => isLiving(pet) || pet === selectedPet);
  for (const pet of candidates.filter(hasNumbers)) {
    if (!listedPets.some((listedPet) => haveSameNumbers(listedPet, pet))) listedPets.push(pet);
  }
  return listedPets;
}

export function HelpScreen({ route, navigation }: StackProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const [region, setRegion] = useKept<HelpRegion>('helpRegion');
  const [selectedPet] = useChosenPet();
  const pets = usePets();
  const areAllPetsRemembered = pets.length > 0 && !pets.some(isLiving);

  const buildEditAction = ({ id: petId, name }: HeldPet) => ({
    label: t('common.edit'),
    'aria-label': t('help.editNumbers', { name }),
    onPress: () => navigation.navigate('VetNumbers', { petId }),
  });

  return (
    <HelpPage
      initialTopic={route.params?.topic ?? (areAllPetsRemembered ? 'grief' : 'pet')}
      selectedRegion={region}
      onSelectRegion={setRegion}
    >
      {getListedPets(pets, selectedPet).map((pet) => (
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
