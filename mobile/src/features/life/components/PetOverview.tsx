import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { CareShortcuts } from '@/features/care';
import { PetPortrait, PetStatusTag, useLifeSpan, usePetLine } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { SyncCallout } from '@/features/syncStatus';

import { CareHistoryCard } from './CareHistoryCard';

/** The header of the memory timeline. It omits `pet.conditions` for a remembered pet. */
export function PetOverview({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const formatPetLine = usePetLine();
  const formatLifespan = useLifeSpan();
  const lifespan = formatLifespan(pet);
  const isLiving = pet.status === 'living';

  return (
    <Stack gap="medium">
      <SyncCallout />
      <Inline gap="medium">
        <PetPortrait pet={pet} size={84} />
        <Stack gap="tight" fill>
          <Copy variant="heading">{formatPetLine(pet)}</Copy>
          {lifespan !== '' && <Copy variant="quiet">{lifespan}</Copy>}
        </Stack>
      </Inline>
      <Inline wrap gap="tight">
        {isLiving ? (
          pet.conditions.map((condition) => (
            <Tag key={condition} label={t(`conditions.${condition}`)} />
          ))
        ) : (
          <PetStatusTag status={pet.status} />
        )}
        <PendingTag of={pet} />
      </Inline>
      {isLiving ? <CareShortcuts petId={pet.id} /> : <CareHistoryCard petId={pet.id} />}
    </Stack>
  );
}
