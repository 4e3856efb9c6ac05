import { useNavigation } from '@react-navigation/native';
import type { Byline } from '@sunpatch/rules/community/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { InitialDisc } from '@/features/members';

import { useAge } from '../hooks/useAge';

type Props = {
  writing: { author: Byline; createdAt: string; editedAt?: string | null };
  discSize?: number;
};

/** Who wrote a post or a comment, and when. It opens their profile. */
export function AuthorRow({
  writing: { author, createdAt, editedAt },
  discSize,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useAge(createdAt);
  const memberId = author.id;
  const facts = [
    author.isExpert && t('safety.expert'),
    age,
    editedAt && t('community.post.edited'),
  ];

  return (
    <ListRow
      leading={<InitialDisc member={author} size={discSize} />}
      title={author.displayName}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={null}
      accessibilityHint={t('community.post.opensProfile')}
      onPress={memberId ? () => navigation.navigate('MemberProfile', { memberId }) : undefined}
    />
  );
}
