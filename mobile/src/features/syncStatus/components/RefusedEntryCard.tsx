import { localDay } from '@sunpatch/rules/days';
import { rulesOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline } from '@/components/layout/Stack';
import { useConfirm } from '@/components/modal/Confirm';
import { palette } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';
import { useMemberSelector } from '@/services/store';
import { selectRecord, useSync } from '@/sync';
import type { OutboxEntry } from '@/sync';

export function RefusedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const sync = useSync();
  const fields = { ...entry.key, ...entry.content } as Record<string, string | undefined>;
  const { petId, day } = fields;
  const petName = useMemberSelector(
    (state) => petId && selectRecord(state, 'pet', { petId })?.name,
  );
  const kindName = t(`sync.kinds.${entry.kind}`);
  const identifiers = [petName, fields.title ?? fields.name, day && formats.day(day, 'full')];
  const subtitle = [...new Set(identifiers.filter(Boolean))].join(' · ');
  const text = fields[rulesOf(entry.kind).keptText ?? 'text'];
  const savedAt = new Date(entry.updatedAt);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      body: t('sync.discardBody'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) await sync.discard([entry]);
  }

  return (
    <Card title={entry.content ? kindName : t('sync.deletion', { kind: kindName })}>
      {subtitle !== '' && <Copy variant="label">{subtitle}</Copy>}
      <Copy variant="small">
        {t('sync.savedAt', {
          day: formats.day(localDay(savedAt), 'medium'),
          time: formats.time(savedAt),
        })}
      </Copy>
      {text ? <Copy selectable>{text}</Copy> : null}
      <Copy variant="quiet" color={palette.danger}>
        {entry.refusal?.message}
      </Copy>
      <Inline wrap>
        <ActionButton
          small
          variant="outline"
          label={t('sync.retry')}
          onPress={() => sync.retry([entry])}
        />
        <ActionButton variant="dangerLink" label={t('common.discard')} onPress={confirmDiscard} />
      </Inline>
    </Card>
  );
}
