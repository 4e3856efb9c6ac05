import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';

/** Opens the screen that accepts a care circle invite code. */
export function JoinCircleLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      variant="link"
      label={t('circle.joinWithCode')}
      onPress={() => navigation.navigate('JoinCircle')}
    />
  );
}
