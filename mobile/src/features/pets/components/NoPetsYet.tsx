import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { FirstSyncGate } from '@/features/syncStatus';

export function NoPetsYet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FirstSyncGate>
      <BlankSlate
        glyph="paw"
        title={t('pets.firstPetTitle')}
        body={t('pets.firstPetBody')}
        action={{ label: t('pets.firstPet'), onPress: () => navigation.navigate('PetEditor') }}
      />
    </FirstSyncGate>
  );
}
