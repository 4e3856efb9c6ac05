import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segments } from '@/components/common/Segments';
import { Page } from '@/components/layout/Page';
import { space } from '@/constants/measures';

import { ActionHistory } from '../components/ActionHistory';
import { OpenReports } from '../components/OpenReports';

const VIEWS = ['open', 'history'] as const;

export function ModerationQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  return (
    <Page scrolls={false} title={t('moderation.title')}>
      <View style={styles.views}>
        <Segments
          label={t('moderation.views')}
          options={VIEWS.map((value) => ({ value, label: t(`moderation.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'open' ? <OpenReports /> : <ActionHistory />}
    </Page>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.side, paddingBottom: space.medium },
});
