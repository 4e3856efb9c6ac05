import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Waiting } from '@/components/common/Waiting';
import { useMemberSelector } from '@/services/store';
import { selectSync, useSync } from '@/sync';

/** Holds back an empty state until this device knows that the account really is empty. */
export function FirstSyncGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const hasSynced = useMemberSelector((state) => selectSync(state).lastSyncedAt !== null);
  const isStuck = useMemberSelector(
    (state) => state.session.expired || selectSync(state).trouble !== null,
  );

  if (hasSynced) return children;
  if (!isStuck) return <Waiting label={t('sync.fetching')} />;
  return (
    <BlankSlate
      glyph="cloud-offline-outline"
      title={t('sync.cannotFetch')}
      body={t('sync.cannotFetchBody')}
      action={{ label: t('common.tryAgain'), onPress: () => sync.exchange() }}
    />
  );
}
