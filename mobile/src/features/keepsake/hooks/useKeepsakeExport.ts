import { useEffect, useRef, useState } from 'react';

import { usePrintablePhoto } from '@/features/photos';
import { usePdfExport } from '@/features/printing';

import { buildKeepsakeDocument } from '../pdf/keepsakeDocument';
import { isCoverMissing, isPhotoMissing, loadPhotos } from '../services/loadPhotos';
import type { LoadProgress } from '../services/loadPhotos';
import type { LoadedVolume, Volume } from '../types';

type ExportState =
  | { status: 'idle' }
  | { status: 'loadingPhotos'; progress: LoadProgress }
  | { status: 'photosMissing'; volume: LoadedVolume }
  | { status: 'printing' };

type KeepsakeExport = {
  state: ExportState;
  /** Loads the photos, then prints. Stops in `photosMissing` if any download fails. */
  startExport: (volume: Volume) => Promise<void>;
  printVolume: (volume: LoadedVolume) => Promise<void>;
  cancelExport: () => void;
};

export function useKeepsakeExport(): KeepsakeExport {
  const exportPdf = usePdfExport();
  const encodePhoto = usePrintablePhoto();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function cancelExport(): void {
    abortController.current?.abort();
    setState({ status: 'idle' });
  }

  async function printVolume(volume: LoadedVolume): Promise<void> {
    setState({ status: 'printing' });
    try {
      await exportPdf((context) => buildKeepsakeDocument(context, volume));
    } finally {
      setState({ status: 'idle' });
    }
  }

  async function startExport(volume: Volume): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (progress: LoadProgress): void =>
      setState({ status: 'loadingPhotos', progress });
    try {
      const loadedVolume = await loadPhotos(volume, { encodePhoto, signal, onProgress });
      if (signal.aborted) return;
      if (isCoverMissing(loadedVolume) || loadedVolume.memories.some(isPhotoMissing)) {
        setState({ status: 'photosMissing', volume: loadedVolume });
      } else {
        await printVolume(loadedVolume);
      }
    } catch (error) {
      if (signal.aborted) return;
      cancelExport();
      throw error;
    }
  }

  return { state, startExport, printVolume, cancelExport };
}
