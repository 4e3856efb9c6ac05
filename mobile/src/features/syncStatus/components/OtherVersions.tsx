import { localDay } from '@sunpatch/rules/days';
import { rulesOf } from '@sunpatch/rules/sync/kinds';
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

/** Text that lost a conflict. Using a version swaps it with the standing text, so neither is lost. */
export function OtherVersions<Kind extends KindName>({
  kind,
  record,
  readOnly,
}: Props<Kind>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const confirm = useConfirm();
  const sync = useSync();
  const standing = record as KeyOf<Kind> & ContentOf<Kind>;

  function restore({ id, text }: OtherVersion): Promise<void> {
    return sync.save(
      kind,
      { ...standing, [rulesOf(kind).keptText!]: text },
      { dismissVersion: id, keepsReplaced: true },
    );
  }

  async function dismiss({ id }: OtherVersion): Promise<void> {
    const question = {
      title: t('sync.dismissTitle'),
      body: t('sync.dismissBody'),
      confirmLabel: t('sync.dismiss'),
    };
    if (await confirm({ ...question, destructive: true })) {
      await sync.save(kind, standing, { dismissVersion: id, basedOn: record.rev });
    }
  }

  return record.otherVersions.map((version) => (
    <Card key={version.id} tone="cream" title={t('sync.otherVersion')}>
      <Copy variant="small">
        {t('sync.otherVersionBody', {
          day: formats.day(localDay(new Date(version.updatedAt)), 'full'),
        })}
      </Copy>
      <Copy selectable>{version.text}</Copy>
      {!readOnly && (
        <Inline wrap>
          {/* Text that the server hasn't seen yet couldn't be kept in the swap. */}
          <ActionButton
            small
            variant="outline"
            label={t('sync.restore')}
            disabled={record.pending}
            onPress={() => restore(version)}
          />
          <ActionButton variant="link" label={t('sync.dismiss')} onPress={() => dismiss(version)} />
        </Inline>
      )}
    </Card>
  ));
}
