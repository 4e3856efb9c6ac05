import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineCallout } from '@/components/common/OfflineCallout';
import { SignInAgainCallout } from '@/features/syncStatus';
import { useIsOnline } from '@/services/session/hooks';

/** Says why the server can't be asked just now, if it can't. */
export function ConnectionNeeded(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return <SignInAgainCallout />;
  return <OfflineCallout message={t('ownData.needsConnection')} />;
}
