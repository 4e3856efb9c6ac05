import type { PostComment } from '@sunpatch/rules/community/comments';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { HiddenTag } from '@/features/safety';

import { AuthorRow } from './AuthorRow';
import { GuidanceLabel } from './GuidanceLabel';

type Props = { comment: PostComment; onMenu: (comment: PostComment) => void };

const DISC = 36;

export const CommentRow = memo(function CommentRow({ comment, onMenu }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="comment">
      <Inline>
        <Stack fill>
          <AuthorRow writing={comment} discSize={DISC} />
        </Stack>
        <GlyphButton
          glyph="ellipsis-horizontal"
          size={glyphSize.medium}
          color={palette.quiet}
          label={t('community.comments.menuOf', { name: comment.author.displayName })}
          onPress={() => onMenu(comment)}
        />
      </Inline>
      <Stack gap="tight" style={styles.words}>
        <Copy selectable>{comment.body}</Copy>
        {comment.author.isExpert && <GuidanceLabel />}
        {comment.hidden && (
          <Inline>
            <HiddenTag />
          </Inline>
        )}
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({ words: { paddingLeft: DISC + space.medium } });
