import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { postsApi, PostUnavailable, usePost } from '@/features/community';
import { useToast } from '@/hooks/useToast';
import type { StackProps } from '@/types/routes';

import { PostForm } from '../components/PostForm';

export function EditPostScreen({ route, navigation }: StackProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const sought = usePost(route.params.postId);
  const [edit] = postsApi.useEditPostMutation();
  if (!sought.post) return <PostUnavailable {...sought} />;

  const { id, type, condition, title, body, photoKeys, petId } = sought.post;
  return (
    <PostForm
      title={t('compose.editTitle')}
      submitLabel={t('common.save')}
      draftName={`post/${id}`}
      start={{ type, condition, title, body, photoKeys, petId }}
      linkedPetId={petId}
      send={(content) => edit({ ...content, id }).unwrap()}
      onSent={() => {
        toast(t('compose.saved'));
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
