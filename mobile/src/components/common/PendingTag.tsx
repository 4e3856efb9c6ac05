import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

type Props = { of: { pending?: boolean; refusal?: object } | null | undefined };

/** Marks a record that is saved on this device and not yet on the server. */
export function PendingTag({ of: record }: Props): ReactNode {
  const { t } = useTranslation();
  if (!record?.pending) return null;
  return record.refusal ? (
    <Tag tone="difficult" glyph="alert-circle-outline" label={t('common.notSent')} />
  ) : (
    <Tag glyph="cloud-upload-outline" label={t('common.pending')} />
  );
}
