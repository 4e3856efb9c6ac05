import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';

import { useKeepsakeExport } from '../hooks/useKeepsakeExport';
import type { Volume } from '../types';
import { ExportProgress } from './ExportProgress';
import { MissingPhotosSheet } from './MissingPhotosSheet';

/** The export button, replaced by a progress bar while the export runs. */
export function ExportControls({ volume }: { volume: Volume }): ReactNode {
  const { t } = useTranslation();
  const { state, startExport, printVolume, cancelExport } = useKeepsakeExport();

  if (state.status === 'printing') {
    return <ExportProgress label={t('keepsake.printing')} progress={1} />;
  }
  if (state.status === 'loadingPhotos') {
    const { loadedCount, totalCount } = state.progress;
    return (
      <ExportProgress
        label={t('keepsake.loadingPhotos', { loadedCount, totalCount })}
        progress={loadedCount / totalCount}
        onCancel={cancelExport}
      />
    );
  }
  return (
    <>
      <ActionButton
        glyph="book-outline"
        label={t('keepsake.export')}
        onPress={() => startExport(volume)}
      />
      {state.status === 'photosMissing' && (
        <MissingPhotosSheet
          volume={state.volume}
          onRetry={() => startExport(state.volume)}
          onContinue={() => printVolume(state.volume)}
          onClose={cancelExport}
        />
      )}
    </>
  );
}
