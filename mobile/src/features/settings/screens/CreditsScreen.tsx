import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';

const CREDITED = ['scale', 'type', 'icons', 'software'] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('credits.title')}>
      {CREDITED.map((name) => (
        <Card
          key={name}
          tone={name === 'scale' ? 'cream' : 'plain'}
          title={t(`credits.${name}Title`)}
        >
          <Copy>{t(`credits.${name}Body`)}</Copy>
        </Card>
      ))}
      <Copy variant="small" centered>
        {t('credits.version', { version: Constants.expoConfig?.version })}
      </Copy>
    </Page>
  );
}
