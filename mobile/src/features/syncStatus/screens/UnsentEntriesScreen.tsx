import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Callout } from '@/components/common/Callout';
import { Page } from '@/components/layout/Page';
import { useMemberSelector } from '@/services/store';
import { selectOutbox } from '@/sync';

import { RefusedEntryCard } from '../components/RefusedEntryCard';

export function UnsentEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useMemberSelector(selectOutbox);
  const refused = entries.filter(({ refusal }) => refusal);
  const waiting = entries.length - refused.length;

  return (
    <Page title={t('sync.unsentTitle')}>
      {entries.length === 0 && (
        <BlankSlate
          glyph="cloud-done-outline"
          title={t('sync.allSent')}
          body={t('sync.allSentBody')}
        />
      )}
      {waiting > 0 && (
        <Callout glyph="cloud-upload-outline" message={t('sync.waiting', { count: waiting })} />
      )}
      {refused.map((entry) => (
        <RefusedEntryCard key={entry.path} entry={entry} />
      ))}
    </Page>
  );
}
