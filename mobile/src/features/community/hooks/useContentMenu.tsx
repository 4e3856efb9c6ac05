import { useNavigation } from '@react-navigation/native';
import type { PostComment } from '@sunpatch/rules/community/comments';
import type { Post } from '@sunpatch/rules/community/posts';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import type { SheetChoice } from '@/components/modal/ChoiceSheet';
import { useConfirmDelete } from '@/components/modal/useConfirmDelete';
import { useSafetyChoices } from '@/features/safety';
import { useToast } from '@/hooks/useToast';
import { useProfile } from '@/services/session/hooks';

import { postsApi } from '../services/postsApi';

type MenuTarget = Post | PostComment;
type ContentMenu = { openMenu: (target: MenuTarget) => void; sheets: ReactNode };

/** The menu of a post or a comment: Edit and Delete for its author, Report and Block for others. */
export function useContentMenu(
  deleteComment: (comment: PostComment) => Promise<void>,
): ContentMenu {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const toast = useToast();
  const ownId = useProfile().id;
  const { choicesFor, reportSheet } = useSafetyChoices();
  const [deletePost] = postsApi.useDeletePostMutation();
  const [target, setTarget] = useState<MenuTarget | null>(null);

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function createDeleteChoice(
    kind: 'post' | 'comments',
    onConfirmed: () => Promise<void>,
  ): SheetChoice {
    return {
      title: t('common.delete'),
      glyph: 'trash-outline',
      destructive: true,
      async onPress() {
        const isConfirmed = await confirmDelete({
          title: t(`community.${kind}.deleteTitle`),
          body: t(`community.${kind}.deleteBody`),
        });
        if (isConfirmed) await onConfirmed();
      },
    };
  }

  function getPostChoices({ id, author }: Post): SheetChoice[] {
    if (author.id !== ownId) {
      return choicesFor({ targetType: 'post', targetId: id }, author, closeScreen);
    }
    return [
      {
        glyph: 'create-outline',
        title: t('common.edit'),
        onPress: () => navigation.navigate('EditPost', { postId: id }),
      },
      createDeleteChoice('post', async () => {
        await deletePost(id).unwrap();
        closeScreen();
        toast(t('community.post.deleted'));
      }),
    ];
  }

  function getCommentChoices(comment: PostComment): SheetChoice[] {
    if (comment.author.id !== ownId) {
      return choicesFor({ targetType: 'comment', targetId: comment.id }, comment.author);
    }
    return [createDeleteChoice('comments', () => deleteComment(comment))];
  }

  function getMenuProps(content: MenuTarget): { title: string; choices: SheetChoice[] } {
    return 'postId' in content
      ? { title: t('community.comments.menu'), choices: getCommentChoices(content) }
      : { title: t('community.post.menu'), choices: getPostChoices(content) };
  }

  return {
    openMenu: setTarget,
    sheets: (
      <>
        {target && <ChoiceSheet {...getMenuProps(target)} onClose={() => setTarget(null)} />}
        {reportSheet}
      </>
    ),
  };
}
