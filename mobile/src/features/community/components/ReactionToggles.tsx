import { REACTIONS } from '@sunpatch/rules/community/posts';
import type { Post, Reaction } from '@sunpatch/rules/community/posts';
import { COUNT_OF } from '@sunpatch/rules/community/reactions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Inline } from '@/components/layout/Stack';
import { useCanSend } from '@/features/remote';
import { useToast } from '@/hooks/useToast';
import { useMemberDispatch } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { reactionGlyph } from '../looks';
import { sendReaction } from '../services/sendReaction';

export function ReactionToggles({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useMemberDispatch();
  const canSend = useCanSend();

  // Returning the promise would make the button ignore a second tap until the request settles.
  function setReaction(kind: Reaction, isActive: boolean): void {
    dispatch(sendReaction(post.id, kind, isActive)).catch((error: unknown) =>
      toast(refusalOf(error).message),
    );
  }

  return (
    <Inline wrap>
      {REACTIONS.map((kind) => {
        const isActive = post.myReactions.includes(kind);
        return (
          <ActionButton
            key={kind}
            small
            grow
            role="checkbox"
            aria-checked={isActive}
            variant={isActive ? 'soft' : 'outline'}
            glyph={reactionGlyph(kind, isActive)}
            label={`${t(`community.reaction.${kind}`)} ${post[COUNT_OF[kind]]}`}
            disabled={!canSend}
            onPress={() => setReaction(kind, !isActive)}
          />
        );
      })}
    </Inline>
  );
}
