import type { Day } from '@sunpatch/rules/days';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Problem } from '@/components/form/FieldFrame';
import { Inline, Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { HiddenTag } from '@/features/safety';
import { useToday } from '@/hooks/useClock';
import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useFormats } from '@/hooks/useFormats';
import { useIsLive } from '@/services/socket/hooks';
import { useMemberDispatch } from '@/services/store';

import type { Line } from '../hooks/useLines';
import { editUnsent, sendUnsent } from '../services/outgoing';
import { OwnBubble, ReceivedBubble } from './Bubble';

type Props = { line: Line; conversation: Conversation; onChoose: (messageId: string) => void };

function DayChip({ day }: { day: Day }): ReactNode {
  const formatDay = useDayFormatter(useToday());

  return (
    <Inline style={styles.day}>
      <Tag label={formatDay(day, 'weekdayAndDay')} />
    </Inline>
  );
}

function Failure({ line, conversationId }: { line: Line; conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useMemberDispatch();
  const isLive = useIsLive();
  return (
    <Stack gap="hair" style={styles.failure}>
      <Problem message={line.problem} />
      <Inline wrap role="status" style={styles.toEnd}>
        <Tag tone="difficult" glyph="alert-circle-outline" label={t('common.notSent')} />
        <ActionButton
          variant="link"
          label={t('common.edit')}
          onPress={() => dispatch(editUnsent(conversationId, line))}
        />
        <ActionButton
          variant="link"
          label={t('common.tryAgain')}
          disabled={!isLive}
          onPress={() => dispatch(sendUnsent(conversationId, line))}
        />
      </Inline>
    </Stack>
  );
}

export function ThreadLine({ line, conversation, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { id, body, delivery, hidden, opensDay, endsRun, createdAt } = line;
  const isOwn = delivery !== 'received';

  return (
    <Stack gap="tight" style={[styles.line, endsRun && styles.lastOfRun]}>
      {opensDay && <DayChip day={opensDay} />}
      {isOwn ? (
        <OwnBubble text={body} isDelivered={delivery !== 'failed' && !hidden} />
      ) : (
        <ReceivedBubble
          senderName={conversation.member.displayName}
          text={body}
          onPress={() => onChoose(id)}
        />
      )}
      {hidden && (
        <Inline style={styles.toEnd}>
          <HiddenTag />
        </Inline>
      )}
      {delivery === 'failed' && <Failure line={line} conversationId={conversation.id} />}
      {delivery !== 'failed' && endsRun && (
        <Copy variant="small" style={isOwn && styles.ownTime}>
          {t(`messages.delivery.${delivery}`, { time: formats.time(createdAt) })}
        </Copy>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.side, paddingBottom: space.tight + space.hair },
  lastOfRun: { paddingBottom: space.small },
  day: { justifyContent: 'center', paddingVertical: space.medium },
  toEnd: { justifyContent: 'flex-end', rowGap: 0 },
  failure: { alignItems: 'flex-end' },
  ownTime: { alignSelf: 'flex-end' },
});
