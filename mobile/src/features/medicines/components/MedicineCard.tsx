import type { Schedule } from '@sunpatch/rules/care/schedule';
import { hasEnded } from '@sunpatch/rules/care/schedule';
import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Disc } from '@/components/common/Disc';
import { Glyph } from '@/components/common/Glyph';
import { PendingTag } from '@/components/common/PendingTag';
import { Tag } from '@/components/common/Tag';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';
import type { Saved } from '@/sync';

import { useRepeatWords } from '../hooks/useScheduleWords';

type Props = { medicine: Saved<'medicine'>; today: Day; onPress?: () => void };

function Dates({ schedule, today }: { schedule: Schedule; today: Day }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { startsOn, endsOn } = schedule;
  const from = formats.day(startsOn, 'medium');
  return (
    <Copy variant="small">
      {endsOn
        ? t('medicines.between', { from, to: formats.day(endsOn, 'medium') })
        : t(startsOn > today ? 'medicines.starts' : 'medicines.since', { from })}
    </Copy>
  );
}

export function MedicineCard({ medicine, today, onPress }: Props): ReactNode {
  const formats = useFormats();
  const repeatWords = useRepeatWords();
  const { name, amount, schedule } = medicine;
  const isOver = hasEnded(schedule, today);

  return (
    <Card tone={isOver ? 'plain' : 'outline'} testID="medicine" onPress={onPress}>
      <Inline gap="medium">
        <Disc glyph="medkit-outline" tone={isOver ? 'outline' : 'cream'} />
        <Stack gap="hair" fill>
          <Copy variant="heading">{name}</Copy>
          {amount !== null && <Copy variant="quiet">{amount}</Copy>}
        </Stack>
        {onPress && <Glyph name="chevron-forward" color={palette.quiet} />}
      </Inline>
      <Divider />
      <Inline wrap>
        <Tag tone={isOver ? 'outline' : 'blue'} label={repeatWords(schedule)} />
        {schedule.times.map((time) => (
          <Tag key={time} glyph="time-outline" label={formats.clock(time)} />
        ))}
        <PendingTag of={medicine} />
      </Inline>
      <Dates schedule={schedule} today={today} />
    </Card>
  );
}
