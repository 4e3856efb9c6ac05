import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline, Stack } from '@/components/layout/Stack';
import { PickerNotice, usePhotoPicker } from '@/features/photos';

import type { PetFields } from '../hooks/usePetForm';
import type { HeldPet } from '../selectors';
import { PetPortrait } from './PetPortrait';

type Props = { control: Control<PetFields>; status?: HeldPet['status'] };

export function PetPhotoField({ control, status }: Props): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  const { value: photoKey, onChange } = useController({ control, name: 'photoKey' }).field;

  async function choosePhoto(): Promise<void> {
    const [photo] = await picker.pickPhotos();
    if (photo) onChange(photo.key);
  }

  return (
    <Stack>
      <Inline gap="card" wrap>
        <PetPortrait pet={{ photoKey, status }} size={102} />
        <Stack gap="hair">
          <ActionButton
            small
            variant="soft"
            glyph="image-outline"
            label={photoKey ? t('photos.change') : t('photos.add', { count: 1 })}
            onPress={choosePhoto}
          />
          {photoKey ? (
            <ActionButton
              variant="link"
              label={t('photos.remove')}
              onPress={() => onChange(null)}
            />
          ) : null}
        </Stack>
      </Inline>
      <PickerNotice picker={picker} />
    </Stack>
  );
}
