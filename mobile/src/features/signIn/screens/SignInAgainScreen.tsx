import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import { useProfile } from '@/services/session/hooks';
import { useSync } from '@/sync';

import { CodeStep } from '../components/CodeStep';
import { useCodeCalls } from '../hooks/useCodeCalls';

/** For a member whose token has ended. The address is fixed, since the records here are theirs. */
export function SignInAgainScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: memberId, email } = useProfile();
  const { epoch } = useSync();
  const { sendCode } = useCodeCalls();
  const [sent, setSent] = useState(false);

  return (
    <Page title={t('signIn.againTitle')}>
      {sent ? (
        <CodeStep email={email} previous={epoch ? { memberId, epoch } : undefined} />
      ) : (
        <>
          <Copy variant="reading">{t('signIn.againBody', { email })}</Copy>
          <ActionButton
            label={t('signIn.sendCode')}
            onPress={() => sendCode(email).then(() => setSent(true))}
          />
        </>
      )}
    </Page>
  );
}
