import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Segments } from '@/components/common/Segments';
import { Page } from '@/components/layout/Page';
import { useHomeActions } from '@/components/layout/useHomeActions';
import { space } from '@/constants/measures';
import { useChosenPet } from '@/features/pets';
import { ArticleShelves } from '@/features/resources';
import { TaskList } from '@/features/tasks';
import type { TabProps } from '@/types/routes';
import type { PlanSection } from '@/types/routes/plan';

import { PetsChecklist } from '../components/PetsChecklist';

const SECTIONS: PlanSection[] = ['checklist', 'tasks', 'resources'];

export function PlanScreen({ route, navigation }: TabProps<'Plan'>): ReactNode {
  const { t } = useTranslation();
  const [pet] = useChosenPet();
  const section = route.params?.section ?? 'checklist';

  return (
    <Page home scrolls={false} title={t('tabs.Plan')} actions={useHomeActions()}>
      <View style={styles.switch}>
        <Segments
          label={t('plan.parts')}
          options={SECTIONS.map((value) => ({ value, label: t(`plan.sections.${value}`) }))}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      </View>
      {section === 'tasks' ? (
        <TaskList />
      ) : (
        <ScrollView key={section} tabIndex={0} contentContainerStyle={styles.body}>
          {section === 'checklist' ? (
            <PetsChecklist />
          ) : (
            <ArticleShelves memorialFirst={pet?.status === 'remembered'} />
          )}
        </ScrollView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.side, paddingTop: space.tight, paddingBottom: space.small },
  body: {
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.side,
    paddingTop: space.tight,
    paddingBottom: space.wide,
  },
});
