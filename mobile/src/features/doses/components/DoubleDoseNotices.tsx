import { useNavigation } from '@react-navigation/native';
import type { Dose } from '@sunpatch/rules/care/doses';
import { findDoubleDoses } from '@sunpatch/rules/care/doubleDoses';
import { lastDays } from '@sunpatch/rules/days';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';
import { usePets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import { useKept } from '@/services/storage/useKept';
import { useRecords } from '@/sync';

import { useDoseLine } from '../hooks/useDoseLine';

type Props = { pet: HeldPet; records: Dose[]; onAcknowledge: () => void };

// The longest window that always fits in the current and previous month, which load at launch.
const LOOKBACK_DAYS = 28;

function DoubleDoseNotice({ pet, records, onAcknowledge }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const formatDose = useDoseLine(pet);
  const isGivenTwice = records.filter(({ outcome }) => outcome === 'given').length > 1;
  const title = t(isGivenTwice ? 'doses.givenTwice' : 'doses.disagree', {
    name: pet.name,
    medicine: records[0]!.name,
  });

  // The card may be scrolled out of view or behind another screen, so a toast announces it.
  useEffect(() => {
    const openTodayAction = {
      label: t('doses.showNotice'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
    };
    const message = t('doses.doubleDoseToast', { name: pet.name });
    toast(message, navigation.isFocused() ? undefined : openTodayAction);
  }, [navigation, pet.name, toast, t]);

  return (
    <Card testID="double-dose" tone={isGivenTwice ? 'difficult' : 'cream'}>
      <Stack role="alert" aria-live="polite">
        <Copy variant="heading" role="heading">
          {title}
        </Copy>
        <Stack gap="hair">
          {records.map((dose) => (
            <Copy key={dose.id} variant="label">
              {formatDose(dose)}
            </Copy>
          ))}
        </Stack>
        <Copy>{t(isGivenTwice ? 'doses.givenTwiceBody' : 'doses.disagreeBody')}</Copy>
      </Stack>
      <Inline wrap>
        {isGivenTwice && (
          <ActionButton
            small
            grow
            variant="outline"
            glyph="call-outline"
            label={t('common.getHelp')}
            onPress={() => navigation.navigate('Help')}
          />
        )}
        <ActionButton
          small
          grow
          variant="outline"
          label={t('doses.seen')}
          onPress={onAcknowledge}
        />
      </Inline>
    </Card>
  );
}

/** One notice for each duplicated dose of a living pet, until the member acknowledges it. */
export function DoubleDoseNotices(): ReactNode {
  const pets = usePets();
  const { records: medicines } = useRecords('medicine');
  const { records: doses } = useRecords('dose', { from: lastDays(LOOKBACK_DAYS, useToday()).from });
  const doubleDoses = useMemo(() => findDoubleDoses(doses, medicines), [doses, medicines]);
  const [acknowledgedIds = [], setAcknowledgedIds] = useKept<string[]>('seenDoubleDoses');
  const isAcknowledged = ({ id }: Dose): boolean => acknowledgedIds.includes(id);

  // Rebuilding the list from `doubleDoses` drops the ids that have left the lookback window.
  function acknowledgeRecords(records: Dose[]): void {
    const acknowledged = doubleDoses
      .flat()
      .filter((dose) => isAcknowledged(dose) || records.includes(dose));
    setAcknowledgedIds(acknowledged.map(({ id }) => id));
  }

  return doubleDoses.map((records) => {
    const pet = pets.find(({ id }) => id === records[0]!.petId);
    if (pet?.status !== 'living' || records.every(isAcknowledged)) return null;
    return (
      <DoubleDoseNotice
        key={records[0]!.id}
        pet={pet}
        records={records}
        onAcknowledge={() => acknowledgeRecords(records)}
      />
    );
  });
}
