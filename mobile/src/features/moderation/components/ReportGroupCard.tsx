import { useNavigation } from '@react-navigation/native';
import type { QueuedReport, RecordedAction, ReportGroup } from '@sunpatch/rules/moderation/queue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { useAge } from '@/features/community';

import { ActionLine } from './ActionLine';
import { Decisions } from './Decisions';
import { Evidence } from './Evidence';
import { TargetCard } from './TargetCard';

type Props = {
  group: ReportGroup;
  /** The newest known state of `group.subject`. */
  subject: ReportGroup['subject'];
  /** This moderator's actions on `group` since the list was fetched, newest response last. */
  actions?: RecordedAction[];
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

export function ReportGroupCard({ group, subject, actions = [], onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetStatus = { ...(actions.at(-1) ?? group), subject };
  const activeActions = actions.filter(({ undoneAt }) => !undoneAt);
  const isDismissed = activeActions.some(({ action }) => action === 'dismiss');
  const versions = group.reports.map(({ content }) => JSON.stringify(content));
  const isNewVersion = (index: number): boolean =>
    index > 0 && versions.indexOf(versions[index]!) === index;
  const omittedReportCount = group.reportCount - group.reports.length;

  return (
    <TargetCard standing={targetStatus} urgent={group.urgent}>
      <Evidence
        caption={t('moderation.asReported')}
        standing={targetStatus}
        content={group.content}
      />
      <Copy variant="label">{t('moderation.reports', { count: group.reportCount })}</Copy>
      {group.reports.map((report, index) => (
        <Stack key={report.id}>
          <Reason report={report} />
          {isNewVersion(index) && (
            <Evidence
              caption={t('moderation.otherVersion')}
              standing={targetStatus}
              content={report.content}
            />
          )}
        </Stack>
      ))}
      {omittedReportCount > 0 && (
        <Copy variant="small">{t('moderation.more', { count: omittedReportCount })}</Copy>
      )}
      {group.urgent && subject && (
        <ActionButton
          small
          variant="soft"
          glyph="chatbubbles-outline"
          label={t('moderation.messageSubject', { name: subject.displayName })}
          onPress={() => navigation.navigate('Conversation', { memberId: subject.id })}
        />
      )}
      {activeActions.map((action) => (
        <ActionLine key={action.id} action={action} onUndone={onChange} />
      ))}
      {!isDismissed && (
        <Decisions
          standing={targetStatus}
          reportId={group.id}
          seenUntil={group.lastReportedAt}
          isOpen={activeActions.length === 0}
          onTaken={onChange}
        />
      )}
    </TargetCard>
  );
}
