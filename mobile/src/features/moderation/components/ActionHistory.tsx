import type { RecordedAction } from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { PagedList, useItems } from '@/features/remote';

import { moderationApi } from '../services/moderationApi';
import { ActionLine } from './ActionLine';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';
import { TargetCard } from './TargetCard';

function ActionCard({ action }: { action: RecordedAction }): ReactNode {
  const { t } = useTranslation();
  const { content, reportId, createdAt, undoneAt } = action;
  return (
    <TargetCard standing={action}>
      {content ? (
        <Evidence caption={t('moderation.asReported')} standing={action} content={content} />
      ) : (
        <Copy variant="quiet">{t('moderation.noContent')}</Copy>
      )}
      <ActionLine action={action} />
      {reportId && !undoneAt && action.action !== 'dismiss' && (
        <Decisions standing={action} reportId={reportId} seenUntil={createdAt} />
      )}
    </TargetCard>
  );
}

export function ActionHistory(): ReactNode {
  const { t } = useTranslation();
  const query = moderationApi.useModeratorActionsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <PagedList
      query={query}
      items={useItems(query.data)}
      empty={
        <BlankSlate
          glyph="time-outline"
          title={t('moderation.noHistoryTitle')}
          body={t('moderation.noHistoryBody')}
        />
      }
      renderItem={({ item }) => <ActionCard key={item.id} action={item} />}
    />
  );
}
