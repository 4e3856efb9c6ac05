import type { PostFilter } from '@sunpatch/rules/community/posts';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Page } from '@/components/layout/Page';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { SuspendedCallout } from '@/features/safety';
import { usePreference } from '@/sync';
import type { TabProps } from '@/types/routes';

import { ConditionChips } from '../components/ConditionChips';
import { PostList } from '../components/PostList';
import { TypeFilter } from '../components/TypeFilter';

export function CommunityHubScreen({ route, navigation }: TabProps<'Community'>): ReactNode {
  const { t } = useTranslation();
  const [{ condition, type }, setFilter] = useState<PostFilter>(route.params ?? {});
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.type) setFilter(route.params);
  }
  const isMuted = usePreference('mute_memorial_posts').enabled && !type;
  const openCompose = (): void => navigation.navigate('Compose', { filter: { condition, type } });

  return (
    <Page
      home
      scrolls={false}
      title={t('tabs.Community')}
      actions={[
        {
          glyph: 'search-outline',
          label: t('community.search.title'),
          onPress: () => navigation.navigate('PostSearch'),
        },
        {
          glyph: 'person-add-outline',
          label: t('community.hub.discover'),
          onPress: () => navigation.navigate('Discover'),
        },
      ]}
    >
      <ConditionChips value={condition} onChange={(next) => setFilter({ type, condition: next })} />
      {/* Precedes the infinite list in focus order, so that a screen reader can reach it. */}
      <View style={styles.floating}>
        <GlyphButton
          variant="filled"
          glyph="create-outline"
          label={t('community.hub.write')}
          onPress={openCompose}
          style={styles.composeButton}
        />
      </View>
      <PostList
        filter={{ condition, type }}
        bottomPadding={leastHeight.button + 2 * space.side}
        header={
          <>
            <TypeFilter value={type} onChange={(next) => setFilter({ condition, type: next })} />
            <SuspendedCallout />
            {isMuted && <Copy variant="small">{t('community.hub.muted')}</Copy>}
          </>
        }
        empty={
          <BlankSlate
            glyph="people-outline"
            title={t('community.hub.emptyTitle')}
            body={t('community.hub.emptyBody')}
            action={{ label: t('community.hub.writeFirst'), onPress: openCompose }}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.side,
    bottom: space.side,
    zIndex: 1,
    borderRadius: corner.round,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  },
  composeButton: { width: leastHeight.button, height: leastHeight.button },
});
