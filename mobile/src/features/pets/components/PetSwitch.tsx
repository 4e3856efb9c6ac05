import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { Inline, Stack } from '@/components/layout/Stack';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { corner, glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { usePetLine } from '../hooks/usePetLine';
import { usePets } from '../hooks/usePets';
import type { HeldPet } from '../selectors';
import { PetPortrait } from './PetPortrait';
import { PetStatusTag } from './PetStatusTag';

type Props = {
  pet: HeldPet;
  onChoose: (petId: string) => void;
  large?: boolean;
  /** Shown in place of the portrait and name. */
  label?: string;
};

/** Shows whose page this is, and opens the list of pets. */
export function PetSwitch({ pet, onChoose, large, label }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pets = usePets();
  const lineOf = usePetLine();
  const [choosing, setChoosing] = useState(false);

  const choices = pets.map((each) => ({
    title: each.name,
    detail: each.status === 'remembered' ? t('pets.remembered') : lineOf(each),
    leading: <PetPortrait pet={each} size={38} />,
    chosen: each.id === pet.id,
    onPress: () => onChoose(each.id),
  }));

  return (
    <>
      <Touch
        aria-label={t('pets.switch', { name: label ?? pet.name })}
        onPress={() => setChoosing(true)}
        style={styles.switch}
      >
        {!label && <PetPortrait pet={pet} size={large ? 60 : 36} />}
        <Stack gap="hair" fill>
          <Inline gap="tight">
            {label ? (
              <Copy variant="strong">{label}</Copy>
            ) : (
              <Copy variant={large ? 'title' : 'heading'}>{pet.name}</Copy>
            )}
            <Glyph name="chevron-down" size={glyphSize.small} color={palette.quiet} />
          </Inline>
          {large && (
            <Inline>
              {pet.status === 'remembered' ? (
                <PetStatusTag status={pet.status} />
              ) : (
                <Copy variant="quiet">{lineOf(pet)}</Copy>
              )}
            </Inline>
          )}
        </Stack>
      </Touch>
      {choosing && (
        <ChoiceSheet
          title={t('pets.choose')}
          choices={[
            ...choices,
            { title: t('pets.add'), glyph: 'add', onPress: () => navigation.navigate('PetEditor') },
          ]}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    borderRadius: corner.card,
  },
});
