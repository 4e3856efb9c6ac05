import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { HeaderAction } from './PageHeader';

/** "Get help now" and Settings, as Today and Plan show them. */
export function useHomeActions(): HeaderAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      glyph: 'call-outline',
      label: t('common.getHelp'),
      onPress: () => navigation.navigate('Help'),
    },
    {
      glyph: 'settings-outline',
      label: t('common.settings'),
      onPress: () => navigation.navigate('Settings'),
    },
  ];
}
