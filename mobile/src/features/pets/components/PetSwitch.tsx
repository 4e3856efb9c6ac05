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
  /** Replaces the portrait and name. */
  label?: string;
};

/** Shows the selected `pet`, and opens a sheet to select another. */
export function PetSwitch({ pet, onChoose, large, label }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pets = usePets();
  const formatPetLine = usePetLine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const choices = pets.map((option) => ({
    title: option.name,
    detail: option.status === 'remembered' ? t('pets.remembered') : formatPetLine(option),
    leading: <PetPortrait pet={option} size={38} />,
    chosen: option.id === pet.id,
    onPress: () => onChoose(option.id),
  }));

  return (
    <>
      <Touch
        aria-label={t('pets.switch', { name: label ?? pet.name })}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.switch, label !== undefined && styles.labelled]}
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
                <Copy variant="quiet">{formatPetLine(pet)}</Copy>
              )}
            </Inline>
          )}
        </Stack>
      </Touch>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('pets.choose')}
          choices={[
            ...choices,
            { title: t('pets.add'), glyph: 'add', onPress: () => navigation.navigate('PetEditor') },
          ]}
          onClose={() => setIsSheetOpen(false)}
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
  labelled: { paddingVertical: space.small + space.hair },
});
