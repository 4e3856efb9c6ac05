import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Problem } from '@/components/form/FieldFrame';
import { useDevice } from '@/services/device/DeviceServices';

import type { PhotoPicker } from '../hooks/usePhotoPicker';

/** Says why the last pick gave no photo, or fewer than were chosen. */
export function PickerNotice({ picker }: { picker: PhotoPicker }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  if (!picker.accessRefused) return <Problem message={picker.problem} />;
  return (
    <Callout
      glyph="images-outline"
      message={t('photos.accessRefused')}
      action={{ label: t('photos.openSettings'), onPress: openSystemSettings }}
    />
  );
}
