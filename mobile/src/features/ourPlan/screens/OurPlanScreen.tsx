import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';

export function OurPlanScreen(): ReactNode {
  const { t } = useTranslation();
  return <Page title={t('ourPlan.title')}>{null}</Page>;
}
