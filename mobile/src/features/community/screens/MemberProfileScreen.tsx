import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { isNotFound, NotLoaded, useRefreshOnReturn } from '@/features/remote';
import { useSafetyChoices } from '@/features/safety';
import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useProfile } from '@/services/session/hooks';
import type { StackProps } from '@/types/routes';

import { MemberCard } from '../components/MemberCard';
import { PostList } from '../components/PostList';
import { postsApi } from '../services/postsApi';

export function MemberProfileScreen({ route }: StackProps<'MemberProfile'>): ReactNode {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isOwn = useProfile().id === memberId;
  const { currentData, error, refetch } = postsApi.useMemberProfileQuery(memberId, {
    refetchOnMountOrArgChange: true,
  });
  useRefreshOnReturn(refetch);
  // False takes the place of the saved profile of a member who has left.
  const member = useSavedCopy(`member/${memberId}`, !isNotFound(error) && currentData);
  const { choicesFor, reportSheet } = useSafetyChoices();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [title, menuTitle] = [t('community.member.title'), t('community.member.menu')];

  if (!member) {
    return (
      <Page title={title}>
        {member === false ? (
          <BlankSlate
            glyph="person-outline"
            title={t('community.member.goneTitle')}
            body={t('community.member.goneBody')}
          />
        ) : (
          <NotLoaded error={error} onRetry={refetch} />
        )}
      </Page>
    );
  }

  return (
    <Page
      scrolls={false}
      title={title}
      actions={
        isOwn
          ? []
          : [{ glyph: 'ellipsis-horizontal', label: menuTitle, onPress: () => setMenuOpen(true) }]
      }
    >
      <PostList
        filter={{ author: memberId }}
        header={
          <>
            <MemberCard member={member} />
            {!member.blocked && (
              <Copy variant="heading" role="heading">
                {t('community.member.posts')}
              </Copy>
            )}
          </>
        }
        empty={!member.blocked && <Copy variant="quiet">{t('community.member.noPosts')}</Copy>}
      />
      {isMenuOpen && (
        <ChoiceSheet
          title={menuTitle}
          choices={choicesFor({ targetType: 'profile', targetId: memberId }, member)}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {reportSheet}
    </Page>
  );
}
