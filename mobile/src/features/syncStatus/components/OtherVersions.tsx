import { localDay } from '@sunpatch/rules/days';
import { checkInput } from '@sunpatch/rules/input/check';
import { contentOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { ContentOf, KeyOf, KindName } from '@sunpatch/rules/sync/kinds';
import type { OtherVersion } from '@sunpatch/rules/sync/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline } from '@/components/layout/Stack';
import { useConfirm } from '@/components/modal/Confirm';
import { useFormats } from '@/hooks/useFormats';
import { useSync } from '@/sync';
import type { Saved } from '@/sync';

type Props<Kind extends KindName> = { kind: Kind; record: Saved<Kind>; readOnly?: boolean };

/** Lists the texts that lost a write conflict. Each can be appended, swapped in or dismissed. */
export function OtherVersions<Kind extends KindName>({
  kind,
  record,
  readOnly,
}: Props<Kind>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const sync = useSync();
  const { content: schema, keptText: textField } = rulesOf(kind);
  if (!textField) return null;

  const currentFields = record as KeyOf<Kind> & ContentOf<Kind>;
  const currentText = (record as Record<string, unknown>)[textField];

  function swapInVersion({ id, text }: OtherVersion): Promise<void> {
    const swappedFields = { ...currentFields, [textField!]: text };
    return sync.save(kind, swappedFields, { dismissVersion: id, keepsReplaced: true });
  }

  function resolveVersion({ id }: OtherVersion, fields: typeof currentFields): Promise<void> {
    return sync.save(kind, fields, { dismissVersion: id, basedOn: record.rev });
  }

  async function confirmDismissal(version: OtherVersion): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.dismissTitle'),
      body: t('sync.dismissBody'),
      confirmLabel: t('sync.dismiss'),
      destructive: true,
    });
    if (isConfirmed) await resolveVersion(version, currentFields);
  }

  return record.otherVersions.map((version) => {
    const mergedFields = { ...currentFields, [textField]: `${currentText}\n${version.text}` };
    const canMerge = Boolean(currentText) && checkInput(schema, contentOf(kind, mergedFields)).ok;

    return (
      <Card key={version.id} tone="cream" title={t('sync.otherVersion')}>
        <Copy variant="small">
          {t('sync.otherVersionBody', {
            day: formats.day(localDay(new Date(version.updatedAt)), 'full'),
          })}
        </Copy>
        <Copy selectable>{version.text}</Copy>
        {!readOnly && (
          <Inline wrap>
            {canMerge && (
              <ActionButton
                small
                variant="outline"
                label={t('sync.keepBoth')}
                onPress={() => resolveVersion(version, mergedFields)}
              />
            )}
            {/* The server can keep the replaced text only after it has received it. */}
            <ActionButton
              small
              variant="outline"
              label={t('sync.restore')}
              disabled={record.pending}
              onPress={() => swapInVersion(version)}
            />
            <ActionButton
              variant="link"
              label={t('sync.dismiss')}
              onPress={() => confirmDismissal(version)}
            />
          </Inline>
        )}
      </Card>
    );
  });
}
