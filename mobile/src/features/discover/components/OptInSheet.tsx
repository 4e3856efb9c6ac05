import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/modal/Sheet';
import { useToast } from '@/hooks/useToast';
import { useChangeProfile, useProfile } from '@/services/session/hooks';

import { PersonCard } from './PersonCard';

/** The only way to turn discovery on, so that nobody does it without seeing what it shows. */
export function OptInSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const profile = useProfile();
  const changeProfile = useChangeProfile();

  async function optIn(): Promise<void> {
    await changeProfile({ discoverable: true });
    onClose();
    toast(t('discover.optedIn'));
  }

  function editFirst(): void {
    onClose();
    navigation.navigate('Situation');
  }

  return (
    <Sheet title={t('discover.previewTitle')} onClose={onClose}>
      <PersonCard person={profile} />
      <Copy variant="quiet">{t('discover.previewBody')}</Copy>
      <ActionButton label={t('discover.optIn')} onPress={optIn} />
      <ActionButton variant="link" label={t('discover.changeSituation')} onPress={editFirst} />
    </Sheet>
  );
}
