import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import type { HeldPet } from '@/features/pets';

import { CallRow } from './CallRow';

/** The numbers saved with a pet, and a way to add whichever is missing. */
export function VetCallRows({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: petId, name, vetName, vetPhone, outOfHoursPhone, isOwn } = pet;

  return (
    <>
      {vetPhone ? <CallRow title={vetName ?? t('help.yourVet')} phone={vetPhone} /> : null}
      {outOfHoursPhone ? <CallRow title={t('help.outOfHours')} phone={outOfHoursPhone} /> : null}
      {isOwn && !(vetPhone && outOfHoursPhone) && (
        <ListRow
          glyph="add"
          title={t(vetPhone ? 'help.addOutOfHours' : 'help.addNumbers')}
          detail={t('help.addNumbersDetail')}
          onPress={() => navigation.navigate('VetNumbers', { petId })}
        />
      )}
      {!isOwn && !vetPhone && !outOfHoursPhone && (
        <Copy variant="quiet">{t('help.askOwner', { name })}</Copy>
      )}
    </>
  );
}
