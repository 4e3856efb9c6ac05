import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { Copy } from '@/components/common/Copy';
import { Problem } from '@/components/form/FieldFrame';
import { useDevice } from '@/services/device/DeviceServices';

import type { PhotoPicker } from '../hooks/usePhotoPicker';

/** Shows the state of `picker`: processing, permission denied, or its last error. */
export function PickerNotice({ picker }: { picker: PhotoPicker }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  if (picker.isProcessing) {
    return (
      <Copy variant="small" aria-live="polite">
        {t('photos.processing')}
      </Copy>
    );
  }
  if (picker.isPermissionDenied) {
    return (
      <Callout
        glyph="images-outline"
        message={t('photos.permissionDenied')}
        action={{ label: t('photos.openSettings'), onPress: openSystemSettings }}
      />
    );
  }
  return <Problem message={picker.errorMessage} />;
}
