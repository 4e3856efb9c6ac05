import type { Pet } from '@sunpatch/rules/pets/pet';
import type { ReactNode } from 'react';

import { Disc } from '@/components/common/Disc';
import { corner } from '@/constants/measures';
import { Photo } from '@/features/photos';

type Props = { pet: Partial<Pick<Pet, 'status' | 'photoKey'>>; size: number };

export function PetPortrait({ pet, size }: Props): ReactNode {
  const paw = (
    <Disc glyph="paw" size={size} tone={pet.status === 'remembered' ? 'remembered' : 'cream'} />
  );
  if (!pet.photoKey) return paw;
  return (
    <Photo
      photoKey={pet.photoKey}
      fallback={paw}
      style={{ width: size, height: size, borderRadius: corner.round }}
    />
  );
}
