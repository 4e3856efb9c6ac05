import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { PendingTag } from '@/components/common/PendingTag';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { CareShortcuts } from '@/features/care';
import { UnsavedMemoryCallout } from '@/features/memories';
import { PetPortrait, PetStatusTag, useLifeSpan, usePetLine } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { SyncCallout } from '@/features/syncStatus';

import { useHasCareHistory } from '../hooks/useHasCareHistory';
import { CareHistoryCard } from './CareHistoryCard';

/** Links to the care history, or directly to the care circle when `petId` has no care records. */
function RememberedPetLink({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCareHistory = useHasCareHistory(petId);
  if (hasCareHistory) return <CareHistoryCard petId={petId} />;

  return (
    <Card>
      <ListRow
        glyph="people-outline"
        title={t('circle.title')}
        detail={t('remembered.circleDetail')}
        onPress={() => navigation.navigate('CareCircle', { petId })}
      />
    </Card>
  );
}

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
      {isLiving ? <CareShortcuts petId={pet.id} /> : <RememberedPetLink petId={pet.id} />}
      <UnsavedMemoryCallout petId={pet.id} />
    </Stack>
  );
}
