import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineCallout } from '@/components/common/OfflineCallout';
import { SignInAgainCallout } from '@/features/syncStatus';
import { useMemberSelector } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

type Props = { error?: unknown; onRetry?: () => unknown; offlineMessage?: string };

/** Says why what is on the screen may be out of date, when it may be. */
export function ConnectionCallout({ error, onRetry, offlineMessage }: Props): ReactNode {
  const { t } = useTranslation();
  const { expired, online } = useMemberSelector(({ session }) => session);

  if (expired) return <SignInAgainCallout />;
  if (online && !error) return null;
  return (
    <OfflineCallout
      message={online ? refusalOf(error).message : (offlineMessage ?? t('remote.offline'))}
      action={online && onRetry ? { label: t('common.tryAgain'), onPress: onRetry } : undefined}
    />
  );
}
