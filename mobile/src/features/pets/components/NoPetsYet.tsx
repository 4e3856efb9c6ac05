import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { FirstSyncGate } from '@/features/syncStatus';

import { JoinCircleLink } from './JoinCircleLink';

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
      >
        <View>
          <ActionButton
            variant="link"
            label={t('pets.addRemembered')}
            onPress={() => navigation.navigate('PetEditor', { remembered: true })}
          />
          <JoinCircleLink />
        </View>
      </BlankSlate>
    </FirstSyncGate>
  );
}
