import { countCharacters } from '@sunpatch/rules/input/characters';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Page } from '@/components/layout/Page';
import { postsApi } from '@/features/community';
import { useSendOnce } from '@/features/remote';
import { GuidelineList } from '@/features/safety';
import { useToast } from '@/hooks/useToast';
import { useProfile } from '@/services/session/hooks';
import { usePreference } from '@/sync';
import type { StackProps } from '@/types/routes';

import { PostForm } from '../components/PostForm';

function CopyNotice({ body = '' }: { body?: string }): ReactNode {
  const { t } = useTranslation();
  const most = MOST_CHARACTERS.postBody;
  const message =
    countCharacters(body) > most
      ? t('compose.longCopy', { most: most.toLocaleString('en') })
      : t('compose.copy');
  return <Callout tone="remembered" glyph="leaf-outline" message={message} />;
}

export function ComposeScreen({ route, navigation }: StackProps<'Compose'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { isExpert, suspended } = useProfile();
  const guidelinesRead = usePreference('guidelines_read');
  const [publish] = postsApi.usePublishPostMutation();
  const { prefill, filter = {} } = route.params;
  const { condition, type = 'experience' } = filter;
  const isTypeAllowed = isExpert || type !== 'expert_tip';
  const filterDefaults = isTypeAllowed ? { condition, type } : { condition };
  // A separate key keeps `prefill` from overwriting the draft of another post.
  const draftName = prefill ? `post/about/${prefill.petId}` : 'post/new';
  const sendOnce = useSendOnce(draftName);

  if (!guidelinesRead.enabled && !suspended) {
    return (
      <Page
        title={t('compose.beforeFirst')}
        footer={
          <ActionButton label={t('compose.agree')} onPress={() => guidelinesRead.set(true)} />
        }
      >
        <GuidelineList />
      </Page>
    );
  }

  return (
    <PostForm
      title={t('compose.title')}
      submitLabel={t('compose.publish')}
      draftName={draftName}
      start={prefill ?? filterDefaults}
      notice={prefill && <CopyNotice body={prefill.body} />}
      send={(content) => sendOnce(content, (id) => publish({ ...content, id }).unwrap())}
      onSent={({ id }) => {
        toast(t('compose.published'));
        if (navigation.isFocused()) navigation.replace('Post', { postId: id });
      }}
    />
  );
}
