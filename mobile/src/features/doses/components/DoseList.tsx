import { getSlotTiming } from '@sunpatch/rules/care/doses';
import type { SlotTiming } from '@sunpatch/rules/care/doses';
import type { Day } from '@sunpatch/rules/days';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Waiting } from '@/components/common/Waiting';
import { Inline, Stack } from '@/components/layout/Stack';
import { palette } from '@/constants/palette';
import { CutOffWarning, LastSyncedLines } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';

import { useDosesOfDay } from '../hooks/useDosesOfDay';
import type { Slot } from '../hooks/useDosesOfDay';
import { AsNeededTile } from './AsNeededTile';
import { HomeTimeNote } from './HomeTimeNote';
import { SlotTile } from './SlotTile';

function groupByTime(slots: Slot[]): Slot[][] {
  const times = new Set(slots.map(({ day, time }) => day + time));
  return [...times].map((each) => slots.filter(({ day, time }) => day + time === each));
}

function Group({
  title,
  isDue,
  children,
}: PropsWithChildren<{ title: string; isDue?: boolean }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <Inline wrap>
        <Copy variant="label" role="heading" color={palette.link}>
          {title}
        </Copy>
        {isDue && <Tag tone="blue" glyph="time-outline" label={t('doses.due')} />}
      </Inline>
      {children}
    </Stack>
  );
}

/** The doses of `pet` on `day`, grouped by due time, below the circle's sync status. */
export function DoseList({ pet, day }: { pet: HeldPet; day: Day }): ReactNode {
  const { t } = useTranslation();
  const { now, today, when: formatMoment } = useHomeClock(pet.timeZone);
  const { slots, asNeeded, ready } = useDosesOfDay(pet, day);
  if (!ready) return <Waiting />;

  const isPast = day < today;
  const isLiving = pet.status === 'living';
  const getTiming = (slot: Slot): SlotTiming | 'past' =>
    isPast ? 'past' : getSlotTiming(pet, slot, slots, now);
  const isSlotDue = (slot: Slot): boolean => slot.records.length === 0 && getTiming(slot) === 'due';
  const groups = groupByTime(slots);
  const unscheduled = asNeeded.filter(({ records }) => isLiving || records.length > 0);

  return (
    <Stack gap="medium">
      {isLiving && <CutOffWarning pet={pet} />}
      <HomeTimeNote pet={pet} now={now} />
      {isLiving && <LastSyncedLines pet={pet} />}
      {groups.map((group) => {
        const title = formatMoment(group[0]!, day);
        return (
          <Group key={title} title={title} isDue={isLiving && group.some(isSlotDue)}>
            {group.map((slot) => (
              <SlotTile
                key={slot.key}
                pet={pet}
                slot={slot}
                timeLabel={title}
                timing={getTiming(slot)}
              />
            ))}
          </Group>
        );
      })}
      {unscheduled.length > 0 && (
        <Group title={t('doses.asNeeded')}>
          {unscheduled.map((medicine) => (
            <AsNeededTile key={medicine.medicineId} pet={pet} medicine={medicine} isPast={isPast} />
          ))}
        </Group>
      )}
      {groups.length + unscheduled.length === 0 && (
        <Copy variant="quiet">
          {t(isPast || !isLiving ? 'doses.noneThatDay' : 'doses.noneToday')}
        </Copy>
      )}
    </Stack>
  );
}
