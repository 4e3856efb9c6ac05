import { useNavigation } from '@react-navigation/native';
import type { LinkedPet, Post } from '@sunpatch/rules/community/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/layout/Stack';
import { leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { PetPortrait } from '@/features/pets';
import { useProfile } from '@/services/session/hooks';

import { AuthorRow } from './AuthorRow';
import { GuidanceLabel } from './GuidanceLabel';
import { PostPhotos } from './PostPhotos';
import { PostTags } from './PostTags';
import { ReactionToggles } from './ReactionToggles';

function LinkedPetCard({ pet, isMemorial }: { pet: LinkedPet; isMemorial: boolean }): ReactNode {
  const { t } = useTranslation();
  const status = isMemorial ? 'remembered' : 'living';
  return (
    <Card style={styles.pet}>
      <ListRow
        leading={<PetPortrait pet={{ ...pet, status }} size={leastHeight.touch} />}
        title={t('community.post.about', { name: pet.name })}
        detail={pet.species}
      />
    </Card>
  );
}

/** The whole of a post, down to the heading of its comments. */
export function PostArticle({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownId = useProfile().id;
  const memberId = post.author.id;

  return (
    <>
      <Stack>
        <PostTags post={post} />
        <Copy variant="title" role="heading">
          {post.title}
        </Copy>
        <AuthorRow writing={post} />
        {post.hidden && (
          <Callout
            message={t('community.post.hiddenHint')}
            action={{
              label: t('safety.readGuidelines'),
              onPress: () => navigation.navigate('Guidelines'),
            }}
          />
        )}
        {post.type === 'expert_tip' && <GuidanceLabel />}
        <Copy variant="reading" selectable>
          {post.body}
        </Copy>
      </Stack>
      <PostPhotos photoKeys={post.photoKeys} />
      {post.pet && <LinkedPetCard pet={post.pet} isMemorial={post.type === 'memorial'} />}
      <Stack gap="tight" style={styles.responses}>
        <ReactionToggles post={post} />
        {memberId !== null && memberId !== ownId && (
          <ActionButton
            variant="link"
            glyph="chatbubbles-outline"
            label={t('community.post.messageAuthor')}
            onPress={() => navigation.navigate('Conversation', { memberId })}
            style={styles.message}
          />
        )}
      </Stack>
      <Copy variant="heading" role="heading">
        {post.commentCount > 0
          ? t('community.comments.count', { count: post.commentCount })
          : t('community.comments.title')}
      </Copy>
    </>
  );
}

const styles = StyleSheet.create({
  pet: { paddingVertical: space.small, paddingHorizontal: space.medium },
  responses: { paddingBottom: space.card, borderBottomWidth: 1, borderColor: palette.cardBorder },
  message: { marginBottom: -space.medium },
});
