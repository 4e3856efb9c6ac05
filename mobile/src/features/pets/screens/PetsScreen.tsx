import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

export function PetsScreen({ navigation }: TabProps<'Pets'>): ReactNode {
  const { t } = useTranslation();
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
            <PetPortrait pet={pet} size={72} />
            <Stack gap="tight" fill>
              <Copy variant="heading">{pet.name}</Copy>
              <Copy variant="quiet">{formatPetLine(pet)}</Copy>
              <Inline wrap>
                <PetStatusTag status={pet.status} />
                <PendingTag of={pet} />
              </Inline>
            </Stack>
            <Glyph name="chevron-forward" color={palette.quiet} />
          </Inline>
        </Card>
      ))}
      {pets.length > 0 && <JoinCircleLink />}
    </Page>
  );
}
