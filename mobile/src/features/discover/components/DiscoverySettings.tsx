import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ToggleRow } from '@/components/common/ToggleRow';
import { useChangeProfile, useProfile } from '@/services/session/hooks';

import { OptInSheet } from './OptInSheet';
import { SituationRow } from './SituationRow';

export function DiscoverySettings(): ReactNode {
  const { t } = useTranslation();
  const { discoverable } = useProfile();
  const changeProfile = useChangeProfile();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Card title={t('discover.settings')}>
      <SituationRow title={t('discover.situation')} />
      <ToggleRow
        glyph="person-add-outline"
        title={t('discover.optIn')}
        detail={discoverable ? t('discover.optedInDetail') : t('discover.optInDetail')}
        value={discoverable}
        onChange={(wanted) => (wanted ? setIsAsking(true) : changeProfile({ discoverable: false }))}
      />
      {isAsking && <OptInSheet onClose={() => setIsAsking(false)} />}
    </Card>
  );
}
