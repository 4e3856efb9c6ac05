import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import { isNotFound, NotLoaded } from '@/features/remote';
import { useMemberDispatch } from '@/services/store';
import type { StackProps } from '@/types/routes';
import { refusalOf } from '@/utils/refusalOf';

import { ThreadPage } from '../components/ThreadPage';
import { useInbox } from '../hooks/useInbox';
import { messagesApi } from '../services/messagesApi';

type Attempt = { error?: unknown; isFetching: boolean; refetch: () => unknown };

function NotOpen({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const refusal = attempt.error && !attempt.isFetching ? refusalOf(attempt.error) : undefined;
  return (
    <Page title={t('messages.conversation')}>
      {refusal && !refusal.isTemporary && refusal.code !== 'signed_out' ? (
        <BlankSlate
          glyph="chatbubble-outline"
          title={t('messages.closedTitle')}
          body={refusal.message}
        />
      ) : (
        <NotLoaded error={refusal} onRetry={attempt.refetch} />
      )}
    </Page>
  );
}

function ConversationById({ id }: { id: string }): ReactNode {
  const inboxEntry = useInbox().conversations?.find((entry) => entry.id === id);
  const query = messagesApi.useConversationQuery(id, { refetchOnMountOrArgChange: true });
  const conversation = query.data ?? inboxEntry;

  // `query.data` keeps its last value after a 404, which would leave erased messages on screen.
  if (!conversation || isNotFound(query.error)) return <NotOpen attempt={query} />;
  return <ThreadPage conversation={conversation} />;
}

type WithMemberProps = Pick<StackProps<'Conversation'>, 'navigation'> & { memberId: string };

function WithMember({ memberId, navigation }: WithMemberProps): ReactNode {
  const dispatch = useMemberDispatch();
  const listed = useInbox().conversations?.find(({ member }) => member.id === memberId);
  const query = messagesApi.useConversationWithQuery(listed ? skipToken : memberId);
  const conversationId = (listed ?? query.currentData)?.id;

  useEffect(() => {
    if (!conversationId) return;
    dispatch(messagesApi.util.invalidateTags(['Conversations']));
    navigation.replaceParams({ conversationId });
  }, [dispatch, navigation, conversationId]);

  return <NotOpen attempt={query} />;
}

export function ConversationScreen({ route, navigation }: StackProps<'Conversation'>): ReactNode {
  const { params } = route;
  return 'conversationId' in params ? (
    <ConversationById key={params.conversationId} id={params.conversationId} />
  ) : (
    <WithMember memberId={params.memberId} navigation={navigation} />
  );
}
