import type { PublicProfile } from '@sunpatch/rules/community/members';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { InitialDisc } from '@/features/members';

import { useSituationLine } from '../hooks/useSituationLine';

type Props = PropsWithChildren<{
  person: Omit<PublicProfile, 'displayName'> & { displayName: string | null };
  onOpen?: () => void;
}>;

/** A member as Discover shows them. The preview before opting in is this same card. */
export function PersonCard({ person, onOpen, children }: Props): ReactNode {
  const { t } = useTranslation();
  const situation = useSituationLine(person);
  return (
    <Card>
      <ListRow
        leading={<InitialDisc member={person} />}
        title={person.displayName ?? ''}
        detail={person.isExpert ? `${t('safety.expert')} · ${situation}` : situation}
        onPress={onOpen}
      />
      {person.bio !== null && <Copy>{person.bio}</Copy>}
      {children}
    </Card>
  );
}
