import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Page } from '@/components/layout/Page';
import { useChangeProfile } from '@/services/session/hooks';

import { IntroductionFields, useIntroductionForm } from '../components/IntroductionFields';
import { useSignOut } from '../hooks/useSignOut';

export function IntroductionScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useIntroductionForm();
  const changeProfile = useChangeProfile();
  const signOut = useSignOut();

  return (
    <Page
      home
      title={t('signIn.introTitle')}
      footer={<SubmitButton form={form} onSave={changeProfile} label={t('signIn.continue')} />}
    >
      <Card tone="cream" title={t('signIn.introHeading')}>
        <Copy>{t('signIn.introBody')}</Copy>
      </Card>
      <IntroductionFields form={form} />
      <ActionButton variant="link" label={t('signIn.changeEmail')} onPress={() => signOut()} />
    </Page>
  );
}
