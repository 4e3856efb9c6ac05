import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';

import { Disc } from '@/components/common/Disc';

export function PetPortrait({ pet, size }: { pet: Pet; size: number }): ReactNode {
  return (
    <Disc glyph="paw" size={size} tone={pet.status === 'remembered' ? 'remembered' : 'cream'} />
  );
}
