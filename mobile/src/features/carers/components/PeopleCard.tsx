import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { useLastSynced } from '@/features/circle';
import type { NamedPerson } from '@/features/circle';
import { InitialDisc } from '@/features/members';
import type { HeldPet } from '@/features/pets';
import { useProfile } from '@/services/session/hooks';

import { useCircleChanges } from '../hooks/useCircleChanges';

type PersonProps = PropsWithChildren<{
  id: string;
  name: string | null;
  detail: string;
  isOwner: boolean;
}>;

function Person({ id, name, detail, isOwner, children }: PersonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wrap testID="circle-person" style={styles.person}>
      <Inline gap="medium" style={styles.who}>
        <InitialDisc member={{ id, displayName: name }} />
        <Stack gap="hair" fill>
          <Inline wrap>
            <Copy variant="strong">{name}</Copy>
            {isOwner && <Tag tone="cream" label={t('circle.owner')} />}
          </Inline>
          <Copy variant="small">{detail}</Copy>
        </Stack>
      </Inline>
      {children}
    </Inline>
  );
}

export function PeopleCard({ pet, others }: { pet: HeldPet; others: NamedPerson[] }): ReactNode {
  const { t } = useTranslation();
  const me = useProfile();
  const lastSynced = useLastSynced(pet.timeZone);
  const { remove } = useCircleChanges(pet);

  return (
    <Card tone="outline" title={t('circle.people', { name: pet.name })}>
      <Person id={me.id} name={me.displayName} detail={t('circle.you')} isOwner={pet.isOwn} />
      {others.map((person) => (
        <Person
          key={person.memberId}
          id={person.memberId}
          name={person.name}
          detail={lastSynced(person.memberId)}
          isOwner={person.role === 'owner'}
        >
          {pet.isOwn && (
            <ActionButton
              variant="dangerLink"
              label={t('circle.remove')}
              aria-label={t('circle.removePerson', { person: person.name })}
              onPress={() => remove(person)}
            />
          )}
        </Person>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { justifyContent: 'flex-end', rowGap: 0, paddingVertical: space.tight },
  who: { flexGrow: 1, flexBasis: '70%' },
});
