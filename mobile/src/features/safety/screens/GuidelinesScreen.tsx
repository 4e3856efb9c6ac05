import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/layout/Page';

import { GuidelineList } from '../components/GuidelineList';

export function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('safety.guidelines')}>
      <GuidelineList />
    </Page>
  );
}
