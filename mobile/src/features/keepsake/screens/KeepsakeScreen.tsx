import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { Waiting } from '@/components/common/Waiting';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Page } from '@/components/layout/Page';
import { Inline } from '@/components/layout/Stack';
import { PetGone, usePet } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import type { StackProps } from '@/types/routes';

import { ExportControls } from '../components/ExportControls';
import { KeepsakePreview } from '../components/KeepsakePreview';
import { useVolumes } from '../hooks/useVolumes';

function PetKeepsake({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const volumes = useVolumes(pet) ?? [];
  const [selectedIndex, setSelectedIndex] = useState(0);
  const volume = volumes[selectedIndex] ?? volumes[0];

  return (
    <Page title={t('keepsake.title')} footer={volume && <ExportControls volume={volume} />}>
      {volumes.length > 1 && (
        <FieldFrame
          label={t('keepsake.volumeLabel')}
          hint={t('keepsake.volumeHint', { count: volumes.length })}
        >
          <Inline wrap role="radiogroup" aria-label={t('keepsake.volumeLabel')}>
            {volumes.map((option, index) => (
              <ChoiceChip
                key={index}
                label={t('keepsake.volume', { number: option.number })}
                chosen={option === volume}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </Inline>
        </FieldFrame>
      )}
      {volume ? <KeepsakePreview volume={volume} /> : <Waiting />}
    </Page>
  );
}

export function KeepsakeScreen({ route }: StackProps<'Keepsake'>): ReactNode {
  const pet = usePet(route.params.petId);
  return pet ? <PetKeepsake pet={pet} /> : <PetGone />;
}
