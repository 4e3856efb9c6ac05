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
import { corner, glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { Photo } from '@/features/photos';
import { useMemberDispatch } from '@/services/store';

import { useAge } from '../hooks/useAge';
import { reactionGlyph } from '../looks';
import { postActions } from '../slice';
import { GuidanceLabel } from './GuidanceLabel';
import { PostTags } from './PostTags';

// More than two lines hold, and little enough to lay out quickly and to hear read aloud.
const EXCERPT = /^.{0,160}/u;

type TallyProps = { glyph: GlyphName; text: string; isOwn?: boolean; spoken?: string };

function Tally({ glyph, text, isOwn, spoken }: TallyProps): ReactNode {
  const color = isOwn ? palette.link : palette.quiet;
  return (
    <Inline gap="tight" role={spoken ? 'img' : undefined} aria-label={spoken}>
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

  function open(): void {
    // A post from a saved list is in no reply, and must open offline all the same.
    dispatch(postActions.seen(post));
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <Card testID="post-card" onPress={open} style={styles.card}>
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
      <Inline wrap style={styles.tallies}>
        {REACTIONS.map((kind) => {
          const isOwn = post.myReactions.includes(kind);
          const text = `${t(`community.reaction.${kind}`)} ${post[COUNT_OF[kind]]}`;
          return <Tally key={kind} glyph={reactionGlyph(kind, isOwn)} text={text} isOwn={isOwn} />;
        })}
        <Tally
          glyph="chatbubble-outline"
          text={String(post.commentCount)}
          spoken={t('community.comments.count', { count: post.commentCount })}
        />
        {post.editedAt && <Copy variant="small">{t('community.post.edited')}</Copy>}
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: corner.post },
  photo: { flex: 1, maxWidth: '50%', height: 96, borderRadius: corner.input },
  tallies: { columnGap: space.card, rowGap: space.tight },
});
