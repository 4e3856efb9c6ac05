import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';

/** The whole page, for a screen whose pet went while it was open. */
export function PetGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('tabs.Pets')}>
      <BlankSlate glyph="paw-outline" title={t('pets.gone')} body={t('pets.goneBody')} />
    </Page>
  );
}
