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
  const [actionsByGroupId, setActionsByGroupId] = useState<Record<string, RecordedAction[]>>({});
  // Several groups can share a subject, so a suspension on one card applies to the others.
  const [subjectsById, setSubjectsById] = useState<Record<string, ReportGroup['subject']>>({});

  function storeAction({ id }: ReportGroup, action: RecordedAction): void {
    setActionsByGroupId((previous) => {
      const otherActions = previous[id]?.filter((stored) => stored.id !== action.id) ?? [];
      return { ...previous, [id]: [...otherActions, action] };
    });
    const { subject } = action;
    if (subject) setSubjectsById((previous) => ({ ...previous, [subject.id]: subject }));
  }

  async function refetchReports(): Promise<void> {
    const { isSuccess } = await query.refetch();
    if (!isSuccess) return;
    setActionsByGroupId({});
    setSubjectsById({});
  }

  return (
    <PagedList
      query={query}
      items={useItems(query.data)}
      onRefresh={refetchReports}
      empty={
        <BlankSlate
          glyph="shield-checkmark-outline"
          title={t('moderation.clearTitle')}
          body={t('moderation.clearBody')}
          action={{ label: t('moderation.checkAgain'), onPress: refetchReports }}
        />
      }
      renderItem={({ item }) => (
        <ReportGroupCard
          key={item.id}
          group={item}
          subject={item.subject && (subjectsById[item.subject.id] ?? item.subject)}
          actions={actionsByGroupId[item.id]}
          onChange={(action) => storeAction(item, action)}
        />
      )}
    />
  );
}
