import { useTranslation } from 'react-i18next';

import { useProfile } from '@/services/session/hooks';
import { useMemberSelector } from '@/services/store';
import { useRecords } from '@/sync';

import { selectCircle } from '../selectors';
import type { CirclePerson } from '../selectors';

export type NamedPerson = CirclePerson & { name: string };

/** The other people who care for a pet now, the owner first. */
export function useOthersInCircle(petId: string): NamedPerson[] {
  const { t } = useTranslation();
  const { id } = useProfile();
  return useMemberSelector((state) => selectCircle(state, petId))
    .filter(({ memberId }) => memberId !== id)
    .map((person) => ({ ...person, name: person.name ?? t('circle.unnamed') }));
}

/** Names the author of a pet's record. Null for the member's own, if the pet was never shared. */
export function useAuthorName(petId: string): (authorId: string | null) => string | null {
  const { t } = useTranslation();
  const { id, displayName } = useProfile();
  const { records: people } = useRecords('circleMember', { petId });

  return (authorId) => {
    if (authorId === id) return people.length > 0 ? displayName : null;
    const author = people.find(({ memberId }) => memberId === authorId);
    return author ? (author.name ?? t('circle.unnamed')) : t('common.deletedMember');
  };
}
