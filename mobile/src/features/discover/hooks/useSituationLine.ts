import type { PublicProfile } from '@sunpatch/rules/community/members';
import { useTranslation } from 'react-i18next';

/** "Senior care · Kidney disease", or nothing for a member who shows neither. */
export function useSituationLine({
  stage,
  conditions,
}: Pick<PublicProfile, 'stage' | 'conditions'>): string {
  const { t } = useTranslation();
  return [stage && t(`stages.${stage}`), ...conditions.map((each) => t(`conditions.${each}`))]
    .filter(Boolean)
    .join(' · ');
}
