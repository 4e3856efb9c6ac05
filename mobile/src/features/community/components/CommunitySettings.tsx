import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ToggleRow } from '@/components/common/ToggleRow';
import { useProfile } from '@/services/session/hooks';
import { usePreference } from '@/sync';

export function CommunitySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, hidden, isModerator } = useProfile();
  const mute = usePreference('mute_memorial_posts');

  return (
    <Card title={t('tabs.Community')}>
      {isModerator && (
        <ListRow
          glyph="shield-checkmark-outline"
          title={t('moderation.title')}
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
      <ToggleRow
        glyph="leaf-outline"
        title={t('community.hub.mute')}
        detail={t('community.hub.muteHint')}
        value={mute.enabled}
        onChange={mute.set}
      />
      <ListRow
        glyph="document-text-outline"
        title={t('community.settings.own')}
        detail={hidden ? t('community.settings.hidden') : null}
        onPress={() => navigation.navigate('MemberProfile', { memberId: id })}
      />
      <ListRow
        glyph="ban-outline"
        title={t('safety.block.list')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <ListRow
        glyph="heart-outline"
        title={t('safety.guidelines')}
        onPress={() => navigation.navigate('Guidelines')}
      />
    </Card>
  );
}
