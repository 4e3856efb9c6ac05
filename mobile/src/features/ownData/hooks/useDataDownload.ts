import type { DownloadSize } from '@sunpatch/rules/accounts/ownData';
import { localDay } from '@sunpatch/rules/days';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bearer } from '@/services/api/client';
import { serverApi } from '@/services/api/serverApi';
import { useDevice } from '@/services/device/DeviceServices';
import { useMemberTools } from '@/services/session/hooks';
import { useSync } from '@/sync';
import { safeFileName } from '@/utils/fileName';

type Standing = { received?: number; problem?: string };

type DataDownload = Standing & {
  size: DownloadSize | undefined;
  start: () => Promise<void>;
  stop: () => void;
};

const { useDownloadSizeQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    downloadSize: build.query<DownloadSize, void>({
      query: () => ({ url: '/me/export/size' }),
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
  const [standing, setStanding] = useState<Standing>({});
  const running = useRef<AbortController>(null);

  // Otherwise the share sheet would open, minutes later, over another screen.
  useEffect(() => () => running.current?.abort(), []);

  async function start(): Promise<void> {
    running.current = new AbortController();
    const { signal } = running.current;
    setStanding({ received: 0 });
    // This sends what is waiting, and gives a reason where a failed download gives none.
    const trouble = await sync.exchange();
    try {
      await files.shareDownload({
        name: safeFileName(`${t('common.appName')} ${localDay()}`, 'zip'),
        mimeType: 'application/zip',
        url: client.getUri({ url: '/me/export' }),
        headers: bearer(token),
        signal,
        onProgress: (received) => setStanding({ received }),
      });
      setStanding({});
    } catch {
      setStanding(
        signal.aborted ? {} : { problem: trouble?.message ?? t('ownData.downloadFailed') },
      );
    }
  }

  return { ...standing, size, start, stop: () => running.current?.abort() };
}
