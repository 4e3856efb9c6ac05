import type { QueuedReport, RecordedAction, ReportGroup } from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { useAge } from '@/features/community';

import { ActionLine } from './ActionLine';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';
import { TargetCard } from './TargetCard';

type Props = {
  group: ReportGroup;
  /** What this moderator has done since the list was fetched, with the newest reply last. */
  taken?: RecordedAction[];
  onChange: (action: RecordedAction) => void;
};

function Reason({ report }: { report: QueuedReport }): ReactNode {
  const { t } = useTranslation();
  const category = t(`safety.report.category.${report.category}`);
  const facts = [
    report.reporter.displayName,
    useAge(report.createdAt),
    report.reason !== category && category,
  ];
  return (
    <Stack gap="hair">
      <Copy>{report.reason}</Copy>
      <Copy variant="small">{facts.filter(Boolean).join(' · ')}</Copy>
    </Stack>
  );
}

export function ReportGroupCard({ group, taken = [], onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const standing = taken.at(-1) ?? group;
  const inForce = taken.filter(({ undoneAt }) => !undoneAt);
  const versions = group.reports.map(({ content }) => JSON.stringify(content));
  const unlisted = group.reportCount - group.reports.length;

  return (
    <TargetCard standing={standing} urgent={group.urgent}>
      <Evidence caption={t('moderation.asReported')} standing={standing} content={group.content} />
      <Copy variant="label">{t('moderation.reports', { count: group.reportCount })}</Copy>
      {group.reports.map((report, index) => (
        <Stack key={report.id}>
          <Reason report={report} />
          {index > 0 && versions.indexOf(versions[index]!) === index && (
            <Evidence
              caption={t('moderation.otherVersion')}
              standing={standing}
              content={report.content}
            />
          )}
        </Stack>
      ))}
      {unlisted > 0 && <Copy variant="small">{t('moderation.more', { count: unlisted })}</Copy>}
      {inForce.map((action) => (
        <ActionLine key={action.id} action={action} onUndone={onChange} />
      ))}
      {!inForce.some(({ action }) => action === 'dismiss') && (
        <Decisions
          standing={standing}
          reportId={group.id}
          seenUntil={group.lastReportedAt}
          isOpen={inForce.length === 0}
          onTaken={onChange}
        />
      )}
    </TargetCard>
  );
}
