import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { useProfile } from '@/services/session/hooks';

/** Shows only while the member is suspended. */
export function SuspendedCallout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useProfile().suspended) return null;
  return (
    <Callout
      tone="monitor"
      glyph="pause-circle-outline"
      message={t('safety.suspended')}
      action={{
        label: t('safety.readGuidelines'),
        onPress: () => navigation.navigate('Guidelines'),
      }}
    />
  );
}
