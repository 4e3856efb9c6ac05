import { useNavigation } from '@react-navigation/native';
import { compareText } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { PendingTag } from '@/components/common/PendingTag';
import { Tag } from '@/components/common/Tag';
import { ToggleRow } from '@/components/common/ToggleRow';
import { VirtualList } from '@/components/layout/VirtualList';
import { space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';
import { useRecords } from '@/sync';

import { useYearlyReminderPreference } from '../hooks/useYearlyReminderPreference';
import { DateCard } from './DateCard';
import type { DateCardProps } from './DateCard';

type DateItem = DateCardProps & { id: string };

/** Lists the pet's milestones, `birthDate` and `passedOn` in ascending date order. */
export function DateList({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminderPreference = useYearlyReminderPreference(pet);
  const { id: petId, name, birthDate, passedOn } = pet;
  const { records: milestones } = useRecords('milestone', { petId });

  const reminderTag = reminderPreference.enabled ? (
    <Tag tone="blue" glyph="notifications" label={t('dates.reminderOn')} />
  ) : (
    <Tag glyph="notifications-off-outline" label={t('dates.reminderOff')} />
  );
  const items: DateItem[] = milestones.map((milestone) => ({
    id: milestone.id,
    title: milestone.title,
    date: milestone.date,
    glyph: 'calendar-outline',
    tags: (
      <>
        {milestone.yearlyReminder && reminderTag}
        <PendingTag of={milestone} />
      </>
    ),
    onPress: () => navigation.navigate('MilestoneEditor', { petId, id: milestone.id }),
  }));
  if (birthDate) {
    items.unshift({
      id: 'birth',
      title: t('dates.birth'),
      date: birthDate,
      glyph: 'sunny-outline',
    });
  }
  if (passedOn) {
    items.push({
      id: 'passing',
      title: t('dates.passing'),
      date: passedOn,
      glyph: 'leaf-outline',
      tone: 'remembered',
    });
  }
  items.sort((a, b) => compareText(a.date, b.date));

  return (
    <VirtualList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <DateCard {...item} />
        </View>
      )}
      ListFooterComponent={
        <>
          {passedOn !== null && (
            <Card tone="remembered">
              <ToggleRow
                title={t('dates.anniversaries')}
                detail={t('dates.anniversariesDetail')}
                value={reminderPreference.enabled}
                onChange={(enabled) => reminderPreference.set(enabled)}
              />
            </Card>
          )}
          {milestones.length === 0 && (
            <BlankSlate
              glyph="calendar-outline"
              title={t('dates.emptyTitle')}
              body={t('dates.emptyBody', { name })}
            />
          )}
        </>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.side, paddingTop: space.tight },
  item: { paddingBottom: space.medium },
});
