import { useNavigation } from '@react-navigation/native';
import type { PostComment } from '@sunpatch/rules/community/comments';
import type { Post } from '@sunpatch/rules/community/posts';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import type { SheetChoice } from '@/components/modal/ChoiceSheet';
import { useConfirm } from '@/components/modal/Confirm';
import { useSafetyChoices } from '@/features/safety';
import { useToast } from '@/hooks/useToast';
import { useProfile } from '@/services/session/hooks';

import { postsApi } from '../services/postsApi';

type Writing = Post | PostComment;
type WritingMenu = { open: (writing: Writing) => void; sheets: ReactNode };

/** The menu of a post or a comment: Edit and Delete for its author, Report and Block for others. */
export function useWritingMenu(
  removeComment: (comment: PostComment) => Promise<void>,
): WritingMenu {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const ownId = useProfile().id;
  const { choicesFor, reportSheet } = useSafetyChoices();
  const [deletePost] = postsApi.useDeletePostMutation();
  const [opened, open] = useState<Writing | null>(null);

  function deleting(kind: 'post' | 'comments', remove: () => Promise<void>): SheetChoice {
    const title = t('common.delete');
    const question = {
      title: t(`community.${kind}.deleteTitle`),
      body: t(`community.${kind}.deleteBody`),
    };
    return {
      title,
      glyph: 'trash-outline',
      destructive: true,
      onPress: async () =>
        (await confirm({ ...question, confirmLabel: title, destructive: true })) && remove(),
    };
  }

  function postChoices({ id, author }: Post): SheetChoice[] {
    const leave = (): unknown => navigation.isFocused() && navigation.goBack();
    if (author.id !== ownId) return choicesFor({ targetType: 'post', targetId: id }, author, leave);
    return [
      {
        glyph: 'create-outline',
        title: t('common.edit'),
        onPress: () => navigation.navigate('EditPost', { postId: id }),
      },
      deleting('post', async () => {
        await deletePost(id).unwrap();
        leave();
        toast(t('community.post.deleted'));
      }),
    ];
  }

  function commentChoices(comment: PostComment): SheetChoice[] {
    if (comment.author.id === ownId) return [deleting('comments', () => removeComment(comment))];
    return choicesFor({ targetType: 'comment', targetId: comment.id }, comment.author);
  }

  const menu =
    opened &&
    ('postId' in opened
      ? { title: t('community.comments.menu'), choices: commentChoices(opened) }
      : { title: t('community.post.menu'), choices: postChoices(opened) });

  return {
    open,
    sheets: (
      <>
        {menu && <ChoiceSheet {...menu} onClose={() => open(null)} />}
        {reportSheet}
      </>
    ),
  };
}
