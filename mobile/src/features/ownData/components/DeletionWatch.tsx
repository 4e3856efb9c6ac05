import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberTools, useSessionControls } from '@/services/session/hooks';
import { useMemberSelector } from '@/services/store';

/** Erases this phone's copy once it learns that the account was deleted somewhere else. */
export function DeletionWatch(): null {
  const { t } = useTranslation();
  const { client, token } = useMemberTools();
  const session = useSessionControls();
  const hasEnded = useMemberSelector((state) => state.session.expired);

  useEffect(() => {
    if (!hasEnded || !token) return;
    const watch = new AbortController();
    // With no answer the records stay, and the next launch asks again.
    void Promise.allSettled([
      client
        .post<{ deleted: boolean }>('/auth/deleted', { token }, { signal: watch.signal })
        .then(({ data }) =>
          data.deleted === true ? session.end(t('ownData.deleted')) : undefined,
        ),
    ]);
    return () => watch.abort();
  }, [client, token, session, hasEnded, t]);

  return null;
}
