import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';

/** Tells an author that others can't see this. */
export function HiddenTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag tone="difficult" glyph="eye-off-outline" label={t('safety.hidden')} />;
}
