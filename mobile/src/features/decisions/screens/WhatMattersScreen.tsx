import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { Waiting } from '@/components/common/Waiting';
import { Page } from '@/components/layout/Page';
import { Stack } from '@/components/layout/Stack';
import { PetGone, usePet } from '@/features/pets';
import type { StackProps } from '@/types/routes';

import { FavouriteCard } from '../components/FavouriteCard';
import { TextRecordButton } from '../components/TextRecordButton';
import { SignCard } from '../components/SignCard';
import { useFavourites } from '../hooks/useFavourites';
import { useJottings } from '../hooks/useJottings';

type PartProps = {
  title: string;
  cards: ReactNode[];
  readOnly: boolean;
  hint: string;
  adder: ReactNode;
};

function Part({ title, cards, readOnly, hint, adder }: PartProps): ReactNode {
  if (readOnly && cards.length === 0) return null;
  return (
    <Stack gap="medium">
      <Stack gap="hair">
        <Copy variant="heading" role="heading">
          {title}
        </Copy>
        {!readOnly && <Copy variant="quiet">{hint}</Copy>}
      </Stack>
      {cards}
      {!readOnly && adder}
    </Stack>
  );
}

export function WhatMattersScreen({ route, navigation }: StackProps<'WhatMatters'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const { favourites, ready } = useFavourites(petId);
  const signs = useJottings('sign', petId);
  if (!pet) return <PetGone />;
  const { name } = pet;
  const readOnly = pet.status === 'remembered';

  return (
    <Page title={t('whatMatters.title', { name })}>
      {readOnly ? (
        <Callout tone="remembered" glyph="leaf" message={t('whatMatters.kept', { name })} />
      ) : (
        <Callout glyph="sunny-outline" message={t('whatMatters.intro')} />
      )}
      {ready ? (
        <Stack gap="wide">
          <Part
            title={t('whatMatters.favourites')}
            readOnly={readOnly}
            hint={t(`whatMatters.favourites${favourites.length > 0 ? 'Hint' : 'Empty'}`, { name })}
            cards={favourites.map((favourite) => (
              <FavouriteCard key={favourite.id} favourite={favourite} readOnly={readOnly} />
            ))}
            adder={<TextRecordButton kind="favourite" petId={petId} />}
          />
          <Part
            title={t('whatMatters.signs')}
            readOnly={readOnly}
            hint={t('whatMatters.signsHint')}
            cards={signs.map((sign) => (
              <SignCard key={sign.id} sign={sign} readOnly={readOnly} />
            ))}
            adder={
              <ActionButton
                small
                variant="outline"
                glyph="add"
                label={t('signs.add')}
                onPress={() => navigation.navigate('SignEditor', { petId })}
              />
            }
          />
        </Stack>
      ) : (
        <Waiting />
      )}
    </Page>
  );
}
