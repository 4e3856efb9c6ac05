import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import { NotLoaded } from '@/features/remote';

import type { PostResult } from '../hooks/usePost';

/** The page for a post that is loading, failed to load, or is unavailable. */
export function PostUnavailable({ post, error, onRetry }: PostResult): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('community.post.title')}>
      {post === null ? (
        <BlankSlate
          glyph="document-outline"
          title={t('community.post.goneTitle')}
          body={t('community.post.goneBody')}
          action={{ label: t('community.post.goBack'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <NotLoaded error={error} onRetry={onRetry} />
      )}
    </Page>
  );
}
