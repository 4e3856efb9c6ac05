import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { OfflineCallout } from '@/components/common/OfflineCallout';
import { useMemberSelector } from '@/services/store';
import { selectOutbox, selectSync } from '@/sync';

/** Shows only while the member's token has ended. */
export function SignInAgainCallout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useMemberSelector(({ session }) => session.expired)) return null;
  return (
    <Callout
      glyph="key-outline"
      message={t('sync.signedOut')}
      action={{ label: t('sync.signIn'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}

/** Says why entries aren't reaching the account, when they aren't. */
export function SyncCallout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expired, online } = useMemberSelector(({ session }) => session);
  const trouble = useMemberSelector((state) => selectSync(state).trouble);
  const refused = useMemberSelector(
    (state) => selectOutbox(state).filter(({ refusal }) => refusal).length,
  );

  if (expired) return <SignInAgainCallout />;
  if (refused > 0) {
    return (
      <Callout
        glyph="alert-circle-outline"
        message={t('sync.refused', { count: refused })}
        action={{ label: t('sync.review'), onPress: () => navigation.navigate('UnsentEntries') }}
      />
    );
  }
  if (!online) return <OfflineCallout message={t('sync.offline')} />;
  return trouble && <OfflineCallout message={trouble.message} />;
}
