import type { DownloadSize } from '@sunpatch/rules/accounts/ownData';
import { localDay } from '@sunpatch/rules/days';
import { Refusal } from '@sunpatch/rules/refusals';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bearer } from '@/services/api/client';
import { serverApi } from '@/services/api/serverApi';
import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useSync } from '@/sync';
import { safeFileName } from '@/utils/fileName';

type DownloadState =
  | { status: 'idle' }
  | { status: 'running'; receivedBytes: number }
  | { status: 'failed'; errorMessage: string };

type DataDownload = {
  state: DownloadState;
  size: DownloadSize | undefined;
  startDownload: () => Promise<void>;
  cancelDownload: () => void;
};

const SIZE_PATH = '/me/export/size';

const { useDownloadSizeQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    downloadSize: build.query<DownloadSize, void>({
      query: () => ({ url: SIZE_PATH }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function useDataDownload(): DataDownload {
  const { t } = useTranslation();
  const { files } = useDevice();
  const { client, token } = useMemberTools();
  const sync = useSync();
  const { data: size } = useDownloadSizeQuery();
  const [state, setState] = useState<DownloadState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);

  // Aborts on unmount, so that the share sheet does not open later over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  async function startDownload(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'running', receivedBytes: 0 });
    try {
      // Pushes the outbox first, so that the export includes pending records.
      await sync.exchange();
      // Preflight: the native downloader discards the body of an error response.
      await client.get(SIZE_PATH, { signal });
      await files.shareDownload({
        name: safeFileName(`${t('common.appName')} ${localDay()}`, 'zip'),
        mimeType: 'application/zip',
        url: client.getUri({ url: '/me/export' }),
        headers: bearer(token),
        signal,
        onProgress: (receivedBytes) => setState({ status: 'running', receivedBytes }),
      });
      setState({ status: 'idle' });
    } catch (error) {
      const errorMessage = error instanceof Refusal ? error.message : t('ownData.downloadFailed');
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', errorMessage });
    }
  }

  return { state, size, startDownload, cancelDownload: () => abortController.current?.abort() };
}
