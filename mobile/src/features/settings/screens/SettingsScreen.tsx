import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { CommunitySettings } from '@/features/community';
import { DiscoverySettings } from '@/features/discover';
import { MessageSettings } from '@/features/messages';
import { ReminderSettings } from '@/features/reminders';
import { SuspendedCallout } from '@/features/safety';
import { SignInAgainCallout } from '@/features/syncStatus';
import type { StackProps } from '@/types/routes';

import { ContactRow } from '../components/ContactRow';
import { LeavingCard } from '../components/LeavingCard';
import { OwnProfileCard } from '../components/OwnProfileCard';

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Page title={t('common.settings')}>
      <SignInAgainCallout />
      <SuspendedCallout />
      <OwnProfileCard onPress={() => navigation.navigate('EditProfile')} />
      <DiscoverySettings />
      <ReminderSettings />
      <MessageSettings />
      <CommunitySettings />
      <Card title={t('settings.data')}>
        <ListRow
          glyph="lock-closed-outline"
          title={t('ownData.privacy')}
          detail={t('ownData.privacyDetail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          glyph="download-outline"
          title={t('ownData.download')}
          detail={t('ownData.downloadDetail')}
          onPress={() => navigation.navigate('DownloadData')}
        />
      </Card>
      <Card title={t('settings.about')}>
        <ContactRow />
        <ListRow
          glyph="ribbon-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </Card>
      <LeavingCard onDelete={() => navigation.navigate('DeleteAccount')} />
    </Page>
  );
}
