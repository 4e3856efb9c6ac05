import type { Correspondent } from '@sunpatch/rules/messages/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Inline } from '@/components/layout/Stack';
import { space, TIGHT_TEXT_GROWTH } from '@/constants/measures';
import { useSituationLine } from '@/features/discover';
import { InitialDisc } from '@/features/members';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_TEXT_GROWTH };

export function ThreadTitle({ member }: { member: Correspondent }): ReactNode {
  const { t } = useTranslation();
  const situation = useSituationLine(member);
  const line = member.isExpert
    ? `${t('safety.expert')} · ${t('common.generalGuidance')}`
    : situation;

  return (
    <Inline gap="medium" style={styles.title}>
      <InitialDisc member={member} />
      <View style={styles.words}>
        <Copy {...ONE_LINE} variant="heading" role="heading">
          {member.displayName}
        </Copy>
        {line !== '' && (
          <Copy {...ONE_LINE} variant="small" numberOfLines={member.isExpert ? 3 : 1}>
            {line}
          </Copy>
        )}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: space.small, paddingVertical: space.hair },
  words: { flex: 1 },
});
