import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Waiting } from '@/components/common/Waiting';
import { SignInAgainCallout } from '@/features/syncStatus';
import { useMemberSelector } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

type Props = { error?: unknown; onRetry: () => unknown };

/** Takes the place of server data of which there is neither a reply nor a saved copy. */
export function NotLoaded({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { expired, online } = useMemberSelector(({ session }) => session);

  if (expired) return <SignInAgainCallout />;
  if (!error) return <Waiting />;
  return (
    <BlankSlate
      glyph="cloud-offline-outline"
      title={online ? t('remote.failedTitle') : t('remote.offlineTitle')}
      body={online ? refusalOf(error).message : t('remote.offlineBody')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
