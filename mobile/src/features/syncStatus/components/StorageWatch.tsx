import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useMemberSelector } from '@/services/store';

/** Says so, on whichever screen is open, when the device starts failing to keep drafts. */
export function StorageWatch(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isFailing = useMemberSelector(({ kept }) => kept.lastWriteFailed);

  useEffect(() => {
    if (isFailing) toast(t('common.deviceFull'));
  }, [isFailing, toast, t]);

  return null;
}
