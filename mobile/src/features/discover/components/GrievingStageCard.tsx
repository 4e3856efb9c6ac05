import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { useChangeProfile, useProfile } from '@/services/session/hooks';

/** Offers to set the member's `stage` to `grieving`. */
export function GrievingStageCard(): ReactNode {
  const { t } = useTranslation();
  const { discoverable } = useProfile();
  const changeProfile = useChangeProfile();
  return (
    <Card tone="remembered" title={t('discover.grievingTitle')}>
      <Copy variant="quiet">
        {t(discoverable ? 'discover.grievingPublicBody' : 'discover.grievingPrivateBody')}
      </Copy>
      <ActionButton
        small
        variant="outline"
        label={t('discover.grievingAction')}
        onPress={() => changeProfile({ stage: 'grieving' })}
      />
    </Card>
  );
}
