import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Waiting } from '@/components/common/Waiting';

import { useGuidance } from '../hooks/useGuidance';

/** Stands where the checklist or an article will be, on a device that doesn't have them yet. */
export function GuidanceWait(): ReactNode {
  const { t } = useTranslation();
  const { isMissing, retry } = useGuidance();
  if (!isMissing) return <Waiting />;
  return (
    <BlankSlate
      glyph="cloud-offline-outline"
      title={t('plan.notFetched')}
      body={t('plan.notFetchedBody')}
      action={{ label: t('common.tryAgain'), onPress: retry }}
    />
  );
}
