import { useNavigation } from '@react-navigation/native';
import type { Dose } from '@sunpatch/rules/care/doses';
import { findDoubleDoses } from '@sunpatch/rules/care/doubleDoses';
import { lastDays } from '@sunpatch/rules/days';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';
import { usePets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useKept } from '@/services/storage/useKept';
import { useRecords } from '@/sync';

import { useDoseLine } from '../hooks/useDoseLine';

type Props = { pet: HeldPet; records: Dose[]; onSeen: () => void };

// The most that always lies within this month and last, which are in memory from launch.
const DAYS_WATCHED = 28;

function Notice({ pet, records, onSeen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineOf = useDoseLine(pet);
  const isTwice = records.filter(({ outcome }) => outcome === 'given').length > 1;
  const words = { name: pet.name, medicine: records[0]!.name };

  return (
    <Card testID="double-dose" tone={isTwice ? 'difficult' : 'cream'}>
      <Stack role="alert" aria-live="polite">
        <Copy variant="heading" role="heading">
          {t(isTwice ? 'doses.givenTwice' : 'doses.disagree', words)}
        </Copy>
        <Stack gap="hair">
          {records.map((dose) => (
            <Copy key={dose.id} variant="label">
              {lineOf(dose)}
            </Copy>
          ))}
        </Stack>
        <Copy>{t(isTwice ? 'doses.givenTwiceBody' : 'doses.disagreeBody')}</Copy>
      </Stack>
      <Inline wrap>
        {isTwice && (
          <ActionButton
            small
            grow
            variant="outline"
            glyph="call-outline"
            label={t('common.getHelp')}
            onPress={() => navigation.navigate('Help')}
          />
        )}
        <ActionButton small grow variant="outline" label={t('doses.seen')} onPress={onSeen} />
      </Inline>
    </Card>
  );
}

/** Every dose of a living pet that has more than one record, until this member has seen them all. */
export function DoubleDoseNotices(): ReactNode {
  const pets = usePets();
  const { records: doses } = useRecords('dose', { from: lastDays(DAYS_WATCHED, useToday()).from });
  const doubles = useMemo(() => findDoubleDoses(doses), [doses]);
  const [seenIds = [], keepSeen] = useKept<string[]>('seenDoubleDoses');
  const isSeen = ({ id }: Dose): boolean => seenIds.includes(id);

  return doubles.map((records) => {
    const pet = pets.find(({ id }) => id === records[0]!.petId);
    if (pet?.status !== 'living' || records.every(isSeen)) return null;
    const seen = doubles.flat().filter((dose) => isSeen(dose) || records.includes(dose));
    return (
      <Notice
        key={records[0]!.id}
        pet={pet}
        records={records}
        onSeen={() => keepSeen(seen.map(({ id }) => id))}
      />
    );
  });
}
