import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { InitialDisc } from '@/features/members';
import { HiddenTag } from '@/features/safety';
import { useProfile } from '@/services/session/hooks';

export function OwnProfileCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { displayName, email, stage, conditions, hidden } = profile;

  return (
    <Card
      tone="cream"
      aria-label={t('settings.editProfile', { name: displayName })}
      onPress={onPress}
    >
      <Inline>
        <Inline gap="medium" wrap fill>
          <InitialDisc member={profile} size={leastHeight.button} />
          <Stack gap="hair">
            <Copy variant="heading">{displayName}</Copy>
            <Copy variant="quiet">{email}</Copy>
          </Stack>
        </Inline>
        <Glyph name="chevron-forward" color={palette.quiet} />
      </Inline>
      <Inline wrap gap="tight">
        {hidden && <HiddenTag />}
        <Tag label={t(`stages.${stage}`)} />
        {conditions.map((condition) => (
          <Tag key={condition} label={t(`conditions.${condition}`)} />
        ))}
      </Inline>
    </Card>
  );
}
