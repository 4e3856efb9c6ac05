import type { ReactNode } from 'react';

import { TodaysDoses } from '@/features/doses';
import type { HeldPet } from '@/features/pets';

import { CareShortcuts } from './CareShortcuts';

export function TodaysCare({ pet }: { pet: HeldPet }): ReactNode {
  return (
    <>
      <CareShortcuts petId={pet.id} />
      <TodaysDoses pet={pet} />
    </>
  );
}
