import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Problem } from '@/components/form/FieldFrame';
import { Page } from '@/components/layout/Page';
import { selectHasDrafts } from '@/services/storage/useDraft';
import { useMemberSelector } from '@/services/store';
import { selectOutbox } from '@/sync';

import { ConnectionNeeded } from '../components/ConnectionNeeded';
import { DownloadProgress } from '../components/DownloadProgress';
import { OpeningCard } from '../components/OpeningCard';
import { useDataDownload } from '../hooks/useDataDownload';
import { toMegabytes } from '../services/toMegabytes';

export function DownloadDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, size, startDownload, cancelDownload } = useDataDownload();
  const pendingCount = useMemberSelector((memberState) => selectOutbox(memberState).length);
  const hasDrafts = useMemberSelector(selectHasDrafts);

  const footer = (
    <>
      {state.status === 'failed' && <Problem message={state.errorMessage} />}
      {state.status === 'running' && (
        <DownloadProgress receivedBytes={state.receivedBytes} onCancel={cancelDownload} />
      )}
      <ActionButton glyph="download-outline" label={t('ownData.start')} onPress={startDownload} />
    </>
  );

  return (
    <Page title={t('ownData.download')} footer={footer}>
      <ConnectionNeeded />
      <OpeningCard
        tone="blue"
        glyph="archive-outline"
        title={t('ownData.downloadHeading')}
        body={t('ownData.downloadBody')}
      />
      <Card title={t('ownData.inside')}>
        <ListRow
          glyph="paw-outline"
          title={t('ownData.records')}
          detail={t('ownData.recordsDetail')}
        />
        <ListRow
          glyph="create-outline"
          title={t('ownData.writing')}
          detail={t('ownData.writingDetail')}
        />
        <ListRow
          glyph="images-outline"
          title={t('ownData.photos')}
          detail={
            size
              ? t('ownData.photoCount', { count: size.photos, megabytes: toMegabytes(size.bytes) })
              : t('ownData.photosDetail')
          }
        />
      </Card>
      {pendingCount > 0 && (
        <Callout
          glyph="cloud-upload-outline"
          message={t('ownData.unsent', { count: pendingCount })}
        />
      )}
      {hasDrafts && <Callout glyph="create-outline" message={t('ownData.drafts')} />}
      <Copy variant="small">{t('ownData.formats')}</Copy>
    </Page>
  );
}
