import { shiftDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { GlyphButton } from '@/components/common/GlyphButton';
import { MomentBox } from '@/components/form/MomentField';
import { Page } from '@/components/layout/Page';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize, leastHeight } from '@/constants/measures';
import { PetGone, usePet } from '@/features/pets';
import { useFormats } from '@/hooks/useFormats';
import { useHomeClock } from '@/hooks/useHomeClock';
import type { StackProps } from '@/types/routes';

import { DoseList } from '../components/DoseList';

export function DoseHistoryScreen({ route }: StackProps<'DoseHistory'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const pet = usePet(route.params.petId);
  const { today } = useHomeClock(pet?.timeZone);
  const [chosenDay, setDay] = useState<Day | null>(null);
  if (!pet) return <PetGone />;
  const lastDay = pet.passedOn ?? today;
  const day = chosenDay ?? shiftDay(lastDay, -1);

  return (
    <Page title={t('doses.history')}>
      <Inline style={styles.pager}>
        <Stack fill>
          <MomentBox
            mode="day"
            label={t('doses.day')}
            latest={lastDay}
            value={day}
            onChange={setDay}
          />
        </Stack>
        <Inline style={styles.steps}>
          <GlyphButton
            variant="outline"
            glyph="chevron-back"
            size={glyphSize.medium}
            label={t('doses.previousDay')}
            onPress={() => setDay(shiftDay(day, -1))}
          />
          <GlyphButton
            variant="outline"
            glyph="chevron-forward"
            size={glyphSize.medium}
            label={t('doses.nextDay')}
            disabled={day >= lastDay}
            onPress={() => setDay(shiftDay(day, 1))}
          />
        </Inline>
      </Inline>
      <Card testID="day-of-doses" title={formats.day(day, 'weekday')}>
        <DoseList pet={pet} day={day} />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'flex-end' },
  steps: { minHeight: leastHeight.input },
});
