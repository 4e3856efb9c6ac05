import { useNavigation } from '@react-navigation/native';
import { checklistPinId } from '@sunpatch/rules/plan/pins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { PendingTag } from '@/components/common/PendingTag';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { PinButton } from '@/features/pins';
import { OtherVersions } from '@/features/syncStatus';
import { useHasDraft } from '@/services/storage/useDraft';

import { getNoteDraftName } from '../draftName';
import type { ChecklistEntry } from '../hooks/useChecklist';
import { EntryTick } from './EntryTick';

export function EntryRow({ entry }: { entry: ChecklistEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, why, progress } = entry;
  const progressKey = { petId: entry.petId, itemId: entry.id };
  const hasDraft = useHasDraft(getNoteDraftName(progressKey));
  const noteLabel = t(progress?.note ? 'checklist.editNote' : 'checklist.addNote');

  return (
    <>
      <Inline gap="hair" style={styles.row}>
        <EntryTick entry={entry} label={text} />
        <Touch
          onPress={() => navigation.navigate('ChecklistItem', progressKey)}
          style={styles.words}
        >
          <Copy>{text}</Copy>
          <Copy variant="small">{why}</Copy>
          {progress?.note ? (
            <View style={styles.note}>
              <Copy variant="quiet" color={palette.text} numberOfLines={4}>
                {progress.note}
              </Copy>
            </View>
          ) : null}
          <Inline wrap style={styles.foot}>
            <Copy variant="label" color={palette.link}>
              {hasDraft ? t('checklist.unsavedNote') : noteLabel}
            </Copy>
            <PendingTag of={progress} />
          </Inline>
        </Touch>
        <PinButton targetType="checklist_item" targetId={checklistPinId(progressKey)} name={text} />
      </Inline>
      {progress && <OtherVersions kind="checklistProgress" record={progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  words: {
    flex: 1,
    gap: space.hair,
    paddingTop: space.small + space.hair,
    paddingHorizontal: space.hair,
    borderRadius: corner.tick,
  },
  note: {
    marginTop: space.tight,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    backgroundColor: palette.cream,
    borderRadius: corner.input,
  },
  // As tall as a tag, so that rows hold still when "Pending" comes and goes.
  foot: { minHeight: space.wide + space.hair },
});
