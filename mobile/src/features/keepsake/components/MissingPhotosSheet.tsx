import { dayOfMemory } from '@sunpatch/rules/life/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { Sheet } from '@/components/modal/Sheet';
import { useFormats } from '@/hooks/useFormats';

import { isCoverMissing, isPhotoMissing } from '../services/loadPhotos';
import type { LoadedVolume } from '../types';

type Props = {
  volume: LoadedVolume;
  onRetry: () => Promise<void>;
  onContinue: () => Promise<void>;
  onClose: () => void;
};

export function MissingPhotosSheet({ volume, onRetry, onContinue, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const affectedMemories = volume.memories.filter(isPhotoMissing);
  const count = affectedMemories.length + (isCoverMissing(volume) ? 1 : 0);

  return (
    <Sheet title={t('keepsake.missing', { count })} onClose={onClose}>
      <Copy variant="quiet">{t('keepsake.missingBody')}</Copy>
      <ActionButton label={t('common.tryAgain')} onPress={onRetry} />
      <ActionButton
        variant="outline"
        label={t('keepsake.exportWithoutPhotos', { count })}
        onPress={onContinue}
      />
      <Card>
        {isCoverMissing(volume) && <Copy variant="label">{t('keepsake.coverPhoto')}</Copy>}
        {affectedMemories.map((memory, index) => (
          <Stack key={index} gap="hair">
            <Copy variant="label">
              {t('keepsake.datedPhoto', { day: formats.day(dayOfMemory(memory), 'full') })}
            </Copy>
            {memory.caption ? (
              <Copy variant="small" numberOfLines={1}>
                {memory.caption}
              </Copy>
            ) : null}
          </Stack>
        ))}
      </Card>
    </Sheet>
  );
}
