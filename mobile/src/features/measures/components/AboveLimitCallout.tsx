import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';

import { useBreathingLimit } from '../hooks/useBreathingLimit';

export function AboveLimitCallout({ petId, rate }: { petId: string; rate: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limit = useBreathingLimit(petId);
  if (limit === undefined || !(rate > limit)) return null;
  return (
    <Callout
      glyph="call-outline"
      message={t('measures.breathing.above', { rate, limit })}
      action={{ label: t('common.getHelp'), onPress: () => navigation.navigate('Help') }}
    />
  );
}
