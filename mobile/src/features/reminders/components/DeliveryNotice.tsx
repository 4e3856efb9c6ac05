import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { useDevice } from '@/services/device/DeviceServices';

import { useDelivery } from '../hooks/useDelivery';

/** Says so wherever a reminder would show in the app alone. `willAsk` is for a form whose save asks. */
export function DeliveryNotice({ willAsk }: { willAsk?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const { permission, register } = useDelivery();
  if (!permission || permission === 'granted' || (permission === 'unasked' && willAsk)) return null;

  const remedies = {
    absent: undefined,
    refused: { label: t('reminders.openSettings'), onPress: openSystemSettings },
    unasked: { label: t('reminders.allow'), onPress: () => register({ ask: true }) },
  };
  return (
    <Callout
      glyph="notifications-off-outline"
      message={t(`reminders.inAppOnly.${permission}`)}
      action={remedies[permission]}
    />
  );
}
