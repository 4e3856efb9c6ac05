import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import type { HeldPet } from '@/features/pets';

export const mayEditMedicines = (pet: HeldPet): boolean => pet.isOwn && pet.status === 'living';

/** Why this member can't change a pet's medicines. */
export function WhyClosed({ pet: { name, status } }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  return status === 'living' ? (
    <Callout tone="plain" message={t('medicines.ownerOnly', { name })} />
  ) : (
    <Callout tone="remembered" glyph="leaf" message={t('assessment.closed', { name })} />
  );
}
