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

// Below this width the step buttons wrap, so that a month name fits at large font sizes.
const DAY_FIELD_MIN_WIDTH = 216;

export function DoseHistoryScreen({ route }: StackProps<'DoseHistory'>): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const pet = usePet(route.params.petId);
  const { today } = useHomeClock(pet?.timeZone);
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  if (!pet) return <PetGone />;
  const lastDay = pet.passedOn ?? today;
  const day = selectedDay ?? shiftDay(lastDay, -1);

  return (
    <Page title={t('doses.history')}>
      <Inline wrap style={styles.pager}>
        <Stack style={styles.dayField}>
          <MomentBox
            mode="day"
            label={t('doses.day')}
            latest={lastDay}
            value={day}
            onChange={setSelectedDay}
          />
        </Stack>
        <Inline style={styles.stepButtons}>
          <GlyphButton
            variant="outline"
            glyph="chevron-back"
            size={glyphSize.medium}
            label={t('doses.previousDay')}
            onPress={() => setSelectedDay(shiftDay(day, -1))}
          />
          <GlyphButton
            variant="outline"
            glyph="chevron-forward"
            size={glyphSize.medium}
            label={t('doses.nextDay')}
            disabled={day >= lastDay}
            onPress={() => setSelectedDay(shiftDay(day, 1))}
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
  pager: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  dayField: { flexGrow: 1, flexBasis: DAY_FIELD_MIN_WIDTH },
  stepButtons: { minHeight: leastHeight.input },
});
