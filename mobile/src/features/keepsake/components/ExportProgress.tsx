import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Inline, Stack } from '@/components/layout/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Props = {
  label: string;
  progress: number;
  /** Omitted while printing, which expo-print cannot cancel. */
  onCancel?: () => void;
};

export function ExportProgress({ label, progress, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  // A screen lock would suspend the app, and with it the export.
  useKeepAwake('keepsake-export', { suppressDeactivateWarnings: true });
  useAnnouncement(t('keepsake.exportStarted'));

  return (
    <Inline gap="card">
      <Stack fill>
        <ProgressBar label={label} progress={progress} />
      </Stack>
      {onCancel && (
        <ActionButton variant="outline" label={t('keepsake.cancel')} onPress={onCancel} />
      )}
    </Inline>
  );
}
