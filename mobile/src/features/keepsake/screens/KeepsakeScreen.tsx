import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';

export function KeepsakeScreen(): ReactNode {
  const { t } = useTranslation();
  return <Page title={t('keepsake.title')}>{null}</Page>;
}
