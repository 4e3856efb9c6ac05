import type { TargetStanding } from '@sunpatch/rules/moderation/queue';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Inline } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';

type Props = PropsWithChildren<{ standing: TargetStanding; urgent?: boolean }>;

/** Names a reported thing and its author, and says how both stand now. */
export function TargetCard({
  standing: { targetType, state, subject },
  urgent,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = subject?.displayName ?? t('common.deletedMember');
  return (
    <Card testID="reported" style={styles.card}>
      <Inline spread wrap>
        <Copy variant="heading" role="heading">
          {t(`moderation.target.${targetType}`, { name })}
        </Copy>
        <Inline wrap gap="tight">
          {urgent && <Tag tone="difficult" glyph="alert-circle" label={t('moderation.urgent')} />}
          {state !== 'shown' && (
            <Tag glyph="eye-off-outline" label={t(`moderation.state.${state}`)} />
          )}
          {subject?.suspended && (
            <Tag tone="monitor" glyph="pause-circle" label={t('moderation.suspended')} />
          )}
        </Inline>
      </Inline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.medium, borderRadius: corner.post } });
