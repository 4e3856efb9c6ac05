import { useNavigation } from '@react-navigation/native';
import type { Match } from '@sunpatch/rules/discover/match';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Inline } from '@/components/layout/Stack';
import { space } from '@/constants/measures';

import { PersonCard } from './PersonCard';

export function MatchCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: memberId, displayName: name, stage, sameStage, sharedConditions } = match;

  return (
    <PersonCard person={match} onOpen={() => navigation.navigate('MemberProfile', { memberId })}>
      <Inline wrap>
        <Copy variant="small">{t('discover.youShare')}</Copy>
        {sharedConditions.map((condition) => (
          <Tag key={condition} tone="blue" label={t(`conditions.${condition}`)} />
        ))}
        {sameStage && stage && <Tag tone="cream" label={t(`stages.${stage}`)} />}
      </Inline>
      <ActionButton
        small
        variant="outline"
        glyph="chatbubble-outline"
        label={t('discover.message')}
        aria-label={t('discover.messageNamed', { name })}
        onPress={() => navigation.navigate('Conversation', { memberId })}
        style={styles.message}
      />
    </PersonCard>
  );
}

const styles = StyleSheet.create({ message: { marginTop: space.tight } });
