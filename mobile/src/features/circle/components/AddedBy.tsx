import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';

import { useAuthorName } from '../hooks/useCircle';

type Props = { record: { petId: string; authorId: string | null } };

/** Says who wrote a record of a shared pet, and nothing for a pet that was never shared. */
export function AddedBy({ record }: Props): ReactNode {
  const { t } = useTranslation();
  const name = useAuthorName(record.petId)(record.authorId);
  return name !== null && <Copy variant="small">{t('circle.addedBy', { name })}</Copy>;
}
