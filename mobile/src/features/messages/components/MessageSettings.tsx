import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ToggleRow } from '@/components/common/ToggleRow';
import { usePreference } from '@/sync';

export function MessageSettings(): ReactNode {
  const { t } = useTranslation();
  const notices = usePreference('message_notices');
  const emails = usePreference('message_emails');

  return (
    <Card title={t('tabs.Messages')}>
      <ToggleRow
        glyph="chatbubble-outline"
        title={t('messages.notices')}
        detail={t('messages.noticesDetail')}
        value={notices.enabled}
        onChange={notices.set}
      />
      <ToggleRow
        glyph="mail-outline"
        title={t('messages.emails')}
        detail={t('messages.emailsDetail')}
        value={emails.enabled}
        onChange={emails.set}
      />
    </Card>
  );
}
