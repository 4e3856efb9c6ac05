import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Page } from '@/components/layout/Page';
import { CommunitySettings } from '@/features/community';
import { DiscoverySettings } from '@/features/discover';
import { MessageSettings } from '@/features/messages';
import { ReminderSettings } from '@/features/reminders';
import { useSignOut } from '@/features/signIn';
import { useProfile } from '@/services/session/hooks';
import type { StackProps } from '@/types/routes';

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const signOut = useSignOut();

  return (
    <Page title={t('common.settings')}>
      <Card tone="blue" title={t('settings.profile')}>
        <ListRow
          glyph="person-outline"
          title={displayName ?? ''}
          detail={email}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <DiscoverySettings />
      <ReminderSettings />
      <MessageSettings />
      <CommunitySettings />
      <Card>
        <ListRow glyph="log-out-outline" title={t('signIn.signOut')} onPress={() => signOut()} />
      </Card>
    </Page>
  );
}
