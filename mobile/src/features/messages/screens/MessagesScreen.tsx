import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import { space } from '@/constants/measures';
import { PagedList } from '@/features/remote';
import { useMemberSelector } from '@/services/store';
import type { TabProps } from '@/types/routes';

import { InboxRow } from '../components/InboxRow';
import { ReconnectingCallout } from '../components/ReconnectingCallout';
import { useInbox } from '../hooks/useInbox';
import { selectDraft, selectUnsent } from '../services/outgoing';

export function MessagesScreen({ navigation }: TabProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const { query, conversations } = useInbox();
  const begun = useMemberSelector(
    (state) =>
      conversations?.filter(
        ({ id, lastMessage }) =>
          lastMessage || selectDraft(state, id) || selectUnsent(state, id)[0],
      ),
    shallowEqual,
  );
  const discover = { label: t('discover.title'), onPress: () => navigation.navigate('Discover') };

  return (
    <Page
      home
      scrolls={false}
      title={t('tabs.Messages')}
      actions={[{ ...discover, glyph: 'person-add-outline' }]}
    >
      {!query.error && <ReconnectingCallout style={styles.callout} />}
      <PagedList
        query={query}
        items={begun}
        renderItem={({ item }) => <InboxRow conversation={item} />}
        empty={
          <BlankSlate
            glyph="chatbubbles-outline"
            title={t('messages.noneTitle')}
            body={t('messages.noneBody')}
            action={{ ...discover, label: t('messages.findSomeone') }}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: space.side, paddingBottom: space.small },
});
