import type {
  ReportedContent,
  ReportTarget,
  ReportTargetType,
} from '@sunpatch/rules/moderation/reports';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, desc, eq, lt, not } from 'drizzle-orm';

import type { Queries } from '../db/connect';
import { profiles } from '../features/accounts/tables';
import { comments, posts } from '../features/community/tables';
import { messages } from '../features/messages/tables';
import { canReadMessage } from './conversations';
import { publicProfile } from './publicProfiles';

type Evidence = ReportedContent & { subjectId: string | null };
type Finder = (tx: Queries, id: string, reporterId: string) => Promise<Evidence[]>;

const MOST_EARLIER_MESSAGES = 5;

const findMessage: Finder = async (tx, id, reporterId) => {
  const readable = canReadMessage(reporterId);
  const [message] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.id, id), readable));
  if (!message) return [];
  const before = await tx
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, message.conversationId),
        lt(messages.seq, message.seq),
        readable,
      ),
    )
    .orderBy(desc(messages.seq))
    .limit(MOST_EARLIER_MESSAGES);
  const earlier = before.reverse().map(({ body, createdAt, senderId }) => ({
    body,
    createdAt,
    fromSubject: senderId !== reporterId,
  }));
  return [{ subjectId: message.senderId, body: message.body, earlier }];
};

// A block is no bar here: a member may shut someone out first, and report them afterwards.
const FINDERS: Record<ReportTargetType, Finder> = {
  post: (tx, id) =>
    tx
      .select({
        subjectId: posts.authorId,
        title: posts.title,
        body: posts.body,
        photoKeys: posts.photoKeys,
      })
      .from(posts)
      .where(and(eq(posts.id, id), not(posts.hidden))),
  comment: (tx, id) =>
    tx
      .select({ subjectId: comments.authorId, body: comments.body })
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.postId))
      .where(and(eq(comments.id, id), not(comments.hidden), not(posts.hidden))),
  message: findMessage,
  profile(tx, id) {
    const { displayName, bio } = publicProfile();
    return tx
      .select({ subjectId: profiles.id, title: displayName, body: bio })
      .from(profiles)
      .where(eq(profiles.id, id));
  },
};

/** What this member may report, and all that a moderator will then see of it. */
export async function requireReportable(
  tx: Queries,
  reporterId: string,
  { targetType, targetId }: ReportTarget,
): Promise<Evidence> {
  const [evidence] = await FINDERS[targetType](tx, targetId, reporterId);
  if (!evidence) throw Refusal.notFound(`that ${targetType}`);
  if (evidence.subjectId === reporterId) {
    throw new Refusal('invalid_input', `You can’t report your own ${targetType}.`);
  }
  return evidence;
}
