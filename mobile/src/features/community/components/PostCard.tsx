import { useNavigation } from '@react-navigation/native';
import { REACTIONS } from '@sunpatch/rules/community/posts';
import type { Post } from '@sunpatch/rules/community/posts';
import { COUNT_OF } from '@sunpatch/rules/community/reactions';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import type { GlyphName } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { corner, glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { Photo } from '@/features/photos';
import { useMemberDispatch } from '@/services/store';

import { useAge } from '../hooks/useAge';
import { reactionGlyph } from '../looks';
import { postActions } from '../slice';
import { GuidanceLabel } from './GuidanceLabel';
import { PostTags } from './PostTags';

// 160 code points overflow two lines, and bound the text to lay out and to read aloud.
const EXCERPT = /^.{0,160}/u;

type CounterProps = { glyph: GlyphName; text: string; isActive?: boolean; label?: string };

function Counter({ glyph, text, isActive, label }: CounterProps): ReactNode {
  const color = isActive ? palette.link : palette.quiet;
  return (
    // Without `collapsable`, the native renderer flattens this view and drops `label`.
    <Inline gap="tight" collapsable={false} role={label ? 'img' : undefined} aria-label={label}>
      <Glyph name={glyph} size={glyphSize.small} color={color} />
      <Copy variant="small" color={color}>
        {text}
      </Copy>
    </Inline>
  );
}

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useMemberDispatch();
  const age = useAge(post.createdAt);

  function openPost(): void {
    // A post from a saved feed is not in the store yet, and the detail screen needs it offline.
    dispatch(postActions.storePost(post));
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <Card testID="post-card" onPress={openPost} style={styles.card}>
      <Inline spread wrap>
        <PostTags post={post} />
        <Copy variant="small">{`${post.author.displayName} · ${age}`}</Copy>
      </Inline>
      <Stack gap="tight">
        <Copy variant="heading">{post.title}</Copy>
        <Copy variant="quiet" numberOfLines={2}>
          {EXCERPT.exec(post.body.replace(/\s+/g, ' '))?.[0]}
        </Copy>
      </Stack>
      {post.photoKeys.length > 0 && (
        <Inline>
          {post.photoKeys.map((key, index) => (
            <Photo key={index} photoKey={key} style={styles.photo} />
          ))}
        </Inline>
      )}
      {post.type === 'expert_tip' && <GuidanceLabel />}
      <Inline wrap gap="medium">
        {REACTIONS.map((kind) => {
          const isActive = post.myReactions.includes(kind);
          const text = `${t(`community.reaction.${kind}`)} ${post[COUNT_OF[kind]]}`;
          return (
            <Counter
              key={kind}
              glyph={reactionGlyph(kind, isActive)}
              text={text}
              isActive={isActive}
            />
          );
        })}
        <Counter
          glyph="chatbubble-outline"
          text={String(post.commentCount)}
          label={t('community.comments.count', { count: post.commentCount })}
        />
        {post.editedAt && <Copy variant="small">{t('community.post.edited')}</Copy>}
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: corner.post },
  photo: { flex: 1, maxWidth: '50%', height: 96, borderRadius: corner.input },
});
