import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';

import { toMegabytes } from '../services/toMegabytes';

type Props = { receivedBytes: number; onCancel: () => void };

export function DownloadProgress({ receivedBytes, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  // iOS suspends the app, and its download, when the screen locks.
  useKeepAwake('data-download', { suppressDeactivateWarnings: true });

  return (
    <Inline>
      <Stack fill>
        <Copy variant="small">
          {receivedBytes === 0
            ? t('ownData.preparing')
            : t('ownData.progress', { megabytes: toMegabytes(receivedBytes) })}
        </Copy>
      </Stack>
      <ActionButton variant="link" label={t('ownData.stop')} onPress={onCancel} />
    </Inline>
  );
}
