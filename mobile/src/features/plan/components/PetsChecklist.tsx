import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { space } from '@/constants/measures';
import { ChecklistSections } from '@/features/checklist';
import { NoPetsYet, PetSwitch, useChosenPet } from '@/features/pets';

export function PetsChecklist(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pet, choosePet] = useChosenPet();
  if (!pet) return <NoPetsYet />;

  const { id: petId, name, status } = pet;
  return (
    <>
      <Card tone={status === 'living' ? 'cream' : 'remembered'} style={styles.whose}>
        <PetSwitch pet={pet} label={t('checklist.forPet', { name })} onChoose={choosePet} />
        <Copy variant="quiet" style={styles.pace}>
          {t(`checklist.pace.${status}`)}
        </Copy>
      </Card>
      <ChecklistSections key={petId} pet={pet} />
      <Card tone="blue">
        {status === 'living' && (
          <ListRow
            glyph="compass-outline"
            title={t('whatMatters.title', { name })}
            detail={t('plan.whatMattersDetail')}
            onPress={() => navigation.navigate('WhatMatters', { petId })}
          />
        )}
        <ListRow
          glyph="document-text-outline"
          title={t('plan.ourPlan')}
          detail={t('plan.ourPlanDetail')}
          onPress={() => navigation.navigate('OurPlan', { petId })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  whose: { gap: 0, paddingTop: space.tight },
  pace: { marginTop: -space.small, pointerEvents: 'none' },
});
