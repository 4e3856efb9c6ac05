import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { conversations, messages } from '@sunpatch/server/features/messages/tables';
import type { ServerParts } from '@sunpatch/server/parts';
import { and, eq } from 'drizzle-orm';

import type { Actor, Cast } from './cast';

type Said = [by: Actor, minutesAgo: number, body: string];

const DAY = 24 * 60;

const ago = (minutes: number): string => new Date(Date.now() - minutes * 60_000).toISOString();

/** Fills a conversation that has no messages yet. The last `unread` of them stay unread. */
async function seedTalk(
  { db }: ServerParts,
  [one, other]: [Actor, Actor],
  unread: number,
  talk: Said[],
): Promise<void> {
  const opened = await one.call<Conversation>('POST', '/conversations', { memberId: other.id });
  if (!opened) return;
  const rows = talk.map(([by, minutesAgo, body], index) => ({
    conversationId: opened.id,
    seq: index + 1,
    senderId: by.id,
    recipientId: (by === one ? other : one).id,
    body,
    createdAt: ago(minutesAgo),
    readAt: index < talk.length - unread ? ago(minutesAgo - 1) : null,
  }));

  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(conversations)
      .set({ lastSeq: rows.length, lastMessageAt: rows.at(-1)!.createdAt })
      .where(and(eq(conversations.id, opened.id), eq(conversations.lastSeq, 0)));
    if (rowCount) await tx.insert(messages).values(rows);
  });
}

export async function seedMessages(
  { sam, marta, tom, alex }: Cast,
  parts: ServerParts,
): Promise<void> {
  await seedTalk(parts, [marta, sam], 1, [
    [marta, 24, 'I saw your Me Too. How is Biscuit doing with his food?'],
    [sam, 17, 'Half a breakfast, from my hand. I’ll try warming it tonight.'],
    [sam, 16, 'Some days I can’t tell if I’m doing this for him or for me.'],
    [
      marta,
      12,
      'I ask myself the same thing. Taking the calendar to our vet helped us talk about it.',
    ],
  ]);
  await seedTalk(parts, [alex, sam], 0, [
    [alex, DAY + 9, 'I can do the evening round on Friday, if you’d like a night off.'],
    [sam, DAY, 'Yes please. His blanket is by the back door.'],
  ]);
  await seedTalk(parts, [sam, tom], 0, [
    [sam, 6 * DAY, 'I read what you wrote, Tom. I’m so sorry. No need to reply.'],
    [tom, 4 * DAY + 42, 'Thank you. The mornings are the hardest.'],
    [tom, 4 * DAY + 40, 'Did it get any easier, after Juniper?'],
    [sam, 4 * DAY + 25, 'Slowly. I still look at her chair, but now I mostly smile.'],
    [tom, 4 * DAY, 'That’s good to hear.'],
  ]);
}
