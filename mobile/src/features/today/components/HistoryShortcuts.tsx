import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Shortcuts } from '@/components/common/Shortcuts';

export function HistoryShortcuts({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Shortcuts
      items={[
        {
          glyph: 'calendar-outline',
          label: t('today.calendar'),
          onPress: () => navigation.navigate('Calendar'),
        },
        {
          glyph: 'analytics-outline',
          label: t('today.trends'),
          onPress: () => navigation.navigate('Trends', { petId }),
        },
        {
          glyph: 'document-text-outline',
          label: t('today.vetReport'),
          onPress: () => navigation.navigate('VetReport', { petId }),
        },
      ]}
    />
  );
}
