import type { ReactNode } from 'react';

import { Page } from '@/components/layout/Page';
import { PetGone, PetPortrait, usePet } from '@/features/pets';
import type { StackProps } from '@/types/routes';

export function PetLifeScreen({ route }: StackProps<'PetDetail'>): ReactNode {
  const pet = usePet(route.params.petId);
  if (!pet) return <PetGone />;
  return (
    <Page title={pet.name}>
      <PetPortrait pet={pet} size={72} />
    </Page>
  );
}
