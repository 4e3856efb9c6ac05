import type { RecordedAction, ReportGroup } from '@sunpatch/rules/moderation/queue';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { PagedList, useItems } from '@/features/remote';

import { moderationApi } from '../services/moderationApi';
import { ReportGroupCard } from './ReportGroupCard';

/** A decided card stays until the list is fetched again, so that Hide can be followed by Suspend. */
export function OpenReports(): ReactNode {
  const { t } = useTranslation();
  const query = moderationApi.useOpenReportsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [decided, setDecided] = useState<Record<string, RecordedAction[]>>({});

  function note({ id }: ReportGroup, action: RecordedAction): void {
    setDecided((before) => {
      const others = before[id]?.filter((each) => each.id !== action.id) ?? [];
      return { ...before, [id]: [...others, action] };
    });
  }

  async function refresh(): Promise<void> {
    if ((await query.refetch()).isSuccess) setDecided({});
  }

  return (
    <PagedList
      query={query}
      items={useItems(query.data)}
      onRefresh={refresh}
      empty={
        <BlankSlate
          glyph="shield-checkmark-outline"
          title={t('moderation.clearTitle')}
          body={t('moderation.clearBody')}
          action={{ label: t('moderation.checkAgain'), onPress: refresh }}
        />
      }
      renderItem={({ item }) => (
        <ReportGroupCard
          key={item.id}
          group={item}
          actions={decided[item.id]}
          onChange={(action) => note(item, action)}
        />
      )}
    />
  );
}
