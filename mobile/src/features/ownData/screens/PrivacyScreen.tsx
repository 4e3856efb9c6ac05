import { PRIVACY_INTRO, PRIVACY_SECTIONS } from '@sunpatch/rules/accounts/privacy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Bullets } from '@/components/common/Bullets';
import { Card } from '@/components/common/Card';
import { Page } from '@/components/layout/Page';

import { OpeningCard } from '../components/OpeningCard';

/** Needs neither a connection nor a signed-in member. */
export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('ownData.privacy')}>
      <OpeningCard
        tone="blue"
        glyph="lock-closed-outline"
        title={t('ownData.privacyDetail')}
        body={PRIVACY_INTRO}
      />
      {PRIVACY_SECTIONS.map(({ title, points }) => (
        <Card key={title} title={title}>
          <Bullets points={points} />
        </Card>
      ))}
    </Page>
  );
}
