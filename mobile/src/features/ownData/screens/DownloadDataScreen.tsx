import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { Problem } from '@/components/form/FieldFrame';
import { Page } from '@/components/layout/Page';
import { useMemberSelector } from '@/services/store';
import { selectOutbox } from '@/sync';

import { ConnectionNeeded } from '../components/ConnectionNeeded';
import { OpeningCard } from '../components/OpeningCard';
import { useDataDownload } from '../hooks/useDataDownload';

const inMegabytes = (bytes: number): number => Math.ceil(bytes / 1e6);

export function DownloadDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { size, received, problem, start, stop } = useDataDownload();
  const unsent = useMemberSelector((state) => selectOutbox(state).length);

  const footer = (
    <>
      <Problem message={problem} />
      {received !== undefined && (
        <>
          <Copy variant="small" centered>
            {t('ownData.progress', { megabytes: inMegabytes(received) })}
          </Copy>
          <ActionButton variant="link" label={t('ownData.stop')} onPress={stop} />
        </>
      )}
      <ActionButton glyph="download-outline" label={t('ownData.start')} onPress={start} />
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
              ? t('ownData.photoCount', { count: size.photos, megabytes: inMegabytes(size.bytes) })
              : t('ownData.photosDetail')
          }
        />
      </Card>
      {unsent > 0 && (
        <Callout glyph="cloud-upload-outline" message={t('ownData.unsent', { count: unsent })} />
      )}
      <Copy variant="small">{t('ownData.formats')}</Copy>
    </Page>
  );
}
