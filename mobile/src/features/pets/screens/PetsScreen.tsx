import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { PendingTag } from '@/components/common/PendingTag';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import type { TabProps } from '@/types/routes';

import { JoinCircleLink } from '../components/JoinCircleLink';
import { NoPetsYet } from '../components/NoPetsYet';
import { PetPortrait } from '../components/PetPortrait';
import { PetStatusTag } from '../components/PetStatusTag';
import { usePetLine } from '../hooks/usePetLine';
import { usePets } from '../hooks/usePets';

// With less width than this, multiplied by `fontScale`, the summary wraps below the portrait.
const MIN_SUMMARY_WIDTH = 140;

export function PetsScreen({ navigation }: TabProps<'Pets'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const pets = usePets();
  const formatPetLine = usePetLine();

  return (
    <Page
      home
      title={t('tabs.Pets')}
      footer={
        pets.length > 0 && (
          <ActionButton
            glyph="add"
            label={t('pets.add')}
            onPress={() => navigation.navigate('PetEditor')}
          />
        )
      }
    >
      {pets.length === 0 && <NoPetsYet />}
      {pets.map((pet) => (
        <Card key={pet.id} onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}>
          <Inline gap="medium">
            <Inline gap="medium" wrap fill>
              <PetPortrait pet={pet} size={72} />
              <Stack
                gap="tight"
                style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
              >
                <Copy variant="heading">{pet.name}</Copy>
                <Copy variant="quiet">{formatPetLine(pet)}</Copy>
                <Inline wrap>
                  <PetStatusTag status={pet.status} />
                  <PendingTag of={pet} />
                </Inline>
              </Stack>
            </Inline>
            <Glyph name="chevron-forward" color={palette.quiet} />
          </Inline>
        </Card>
      ))}
      {pets.length > 0 && <JoinCircleLink />}
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1 } });
