import type { DayStatus } from '@sunpatch/rules/assessments/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/common/Tag';

export const STATUS_GLYPHS = {
  good: 'checkmark-circle',
  monitor: 'eye',
  difficult: 'rainy',
} as const;

export function StatusTag({ status }: { status: DayStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag tone={status} glyph={STATUS_GLYPHS[status]} label={t(`statuses.${status}`)} />;
}
