import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { BlankSlate } from '@/components/common/BlankSlate';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Page } from '@/components/layout/Page';
import { Inline } from '@/components/layout/Stack';
import { InitialDisc } from '@/features/members';
import { PagedList, useItems } from '@/features/remote';

import { useBlocking } from '../hooks/useBlocking';
import { safetyApi } from '../services/safetyApi';

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { unblock } = useBlocking();
  const query = safetyApi.useBlockedMembersInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const members = useItems(query.data);

  return (
    <Page scrolls={false} title={t('safety.block.list')}>
      <PagedList
        query={query}
        items={members}
        header={members?.length ? <Copy variant="quiet">{t('safety.block.listHint')}</Copy> : null}
        empty={
          <BlankSlate
            glyph="people-outline"
            title={t('safety.block.noneTitle')}
            body={t('safety.block.noneBody')}
          />
        }
        renderItem={({ item }) => (
          <Card>
            <Inline spread wrap>
              <Inline gap="medium">
                <InitialDisc member={item} />
                <Copy variant="strong">{item.displayName}</Copy>
              </Inline>
              <ActionButton
                small
                variant="outline"
                label={t('safety.block.undo')}
                aria-label={t('safety.block.undoNamed', { name: item.displayName })}
                onPress={() => unblock(item)}
              />
            </Inline>
          </Card>
        )}
      />
    </Page>
  );
}
