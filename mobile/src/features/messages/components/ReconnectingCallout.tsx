import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Callout } from '@/components/common/Callout';
import { useIsLive } from '@/services/socket/hooks';
import { useMemberSelector } from '@/services/store';

/** Shows while only the socket is down. Being offline or signed out has its own banner. */
export function ReconnectingCallout({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const isLive = useIsLive();
  const isReachable = useMemberSelector(({ session }) => session.online && !session.expired);

  if (isLive || !isReachable) return null;
  return (
    <View style={style}>
      <Callout tone="plain" glyph="sync-outline" message={t('messages.reconnecting')} />
    </View>
  );
}
