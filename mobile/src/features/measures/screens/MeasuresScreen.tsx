import { MEASURE_KINDS } from '@sunpatch/rules/care/kinds';
import type { MeasureKind } from '@sunpatch/rules/care/kinds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Segments } from '@/components/common/Segments';
import { Page } from '@/components/layout/Page';
import { space } from '@/constants/measures';
import { PetGone, usePet } from '@/features/pets';
import type { StackProps } from '@/types/routes';

import { BreathingHistory } from '../components/BreathingHistory';
import { SymptomHistory } from '../components/SymptomHistory';
import { WeightHistory } from '../components/WeightHistory';

const HISTORIES = { weight: WeightHistory, breathing: BreathingHistory, symptom: SymptomHistory };

export function MeasuresScreen({ route, navigation }: StackProps<'Measures'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const [kind, setKind] = useState<MeasureKind>('weight');
  if (!pet) return <PetGone />;
  const History = HISTORIES[kind];

  return (
    <Page
      title={t('measures.title')}
      scrolls={false}
      footer={
        pet.status === 'living' && (
          <ActionButton
            glyph="add"
            label={t(`measures.${kind}.add`)}
            onPress={() => navigation.navigate('MeasureEditor', { petId, kind })}
          />
        )
      }
    >
      <View style={styles.kinds}>
        <Segments
          label={t('measures.which')}
          options={MEASURE_KINDS.map((value) => ({ value, label: t(`measures.${value}.name`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <History pet={pet} />
    </Page>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: space.side, paddingTop: space.tight, paddingBottom: space.medium },
});
