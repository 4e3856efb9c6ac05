import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ActionButton } from '@/components/common/ActionButton';
import { Segments } from '@/components/common/Segments';
import { Page } from '@/components/layout/Page';
import type { HeaderAction } from '@/components/layout/PageHeader';
import { space } from '@/constants/measures';
import { MemoryTimeline } from '@/features/memories';
import { DateList } from '@/features/milestones';
import { PetGone, usePet } from '@/features/pets';
import { TributePage } from '@/features/tribute';
import type { StackProps } from '@/types/routes';
import type { PetTab } from '@/types/routes/life';

import { PetOverview } from '../components/PetOverview';

const TABS_BY_STATUS = {
  living: ['memories', 'dates'],
  remembered: ['memories', 'dates', 'tribute'],
} as const;

const EDITOR_ROUTE_BY_TAB = { memories: 'MemoryEditor', dates: 'MilestoneEditor' } as const;

export function PetLifeScreen({ route, navigation }: StackProps<'PetDetail'>): ReactNode {
  const { t } = useTranslation();
  const { petId } = route.params;
  const pet = usePet(petId);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (!pet) return <PetGone />;

  const tabs: readonly PetTab[] = TABS_BY_STATUS[pet.status];
  const tab = tabs.find((name) => name === route.params.tab) ?? 'memories';
  const editAction: HeaderAction = {
    glyph: 'create-outline',
    label: t('pets.edit', { name: pet.name }),
    onPress: () => navigation.navigate('PetEditor', { petId }),
  };

  function renderFooter(): ReactNode {
    if (tab !== 'tribute') {
      return (
        <ActionButton
          glyph="add"
          label={t(`${tab}.add`)}
          onPress={() => navigation.navigate(EDITOR_ROUTE_BY_TAB[tab], { petId })}
        />
      );
    }
    if (!isKeyboardVisible) return null;
    // The iOS keyboard has no dismiss key for a multiline input.
    return (
      <ActionButton
        small
        variant="outline"
        label={t('common.done')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }

  return (
    <Page
      scrolls={false}
      title={pet.name}
      actions={pet.isOwn ? [editAction] : []}
      footer={renderFooter()}
    >
      <View style={styles.tabs}>
        <Segments
          label={pet.name}
          options={tabs.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={tab}
          onChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
      </View>
      {tab === 'memories' && <MemoryTimeline pet={pet} header={<PetOverview pet={pet} />} />}
      {tab === 'dates' && <DateList pet={pet} />}
      {tab === 'tribute' && <TributePage key={petId} pet={pet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.side, paddingTop: space.tight, paddingBottom: space.medium },
});
