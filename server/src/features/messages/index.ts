import { newConversationSchema } from '@sunpatch/rules/messages/conversation';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { object, string } from 'yup';

import type { RouteContext } from '../../http/context';
import { readBody, readCursorQuery, readId, readQuery } from '../../http/input';
import type { Feature } from '../feature';
import { countUnread, listConversations, requireConversation } from './conversations';
import { listMessages, markRead } from './history';
import { openConversation } from './open';

const seqField = string().matches(/^\d{1,9}$/, 'This is not the number of a message.');
const historySchema = object({ cursor: seqField });
const readSchema = object({ upToSeq: seqField });

const toSeq = (digits?: string): number | undefined => (digits ? Number(digits) : undefined);

export const messagesFeature: Feature = {
  routes(app, parts) {
    const { db } = parts;
    const conversationOf = (c: RouteContext, id = readId(c)): Promise<Conversation> =>
      requireConversation(db, c.get('member').id, id);

    app.get('/conversations', async (c) => {
      const after = readCursorQuery(c);
      return c.json(await listConversations(db, c.get('member').id, after));
    });

    app.post('/conversations', async (c) => {
      const wanted = await readBody(c, newConversationSchema);
      const id = await openConversation(db, c.get('member').id, wanted);
      return c.json(await conversationOf(c, id));
    });

    app.get('/unread-count', async (c) =>
      c.json({ unreadCount: await countUnread(db, c.get('member').id) }),
    );

    app.get('/conversations/:id', async (c) => c.json(await conversationOf(c)));

    app.get('/conversations/:id/messages', async (c) => {
      const before = toSeq(readQuery(c, historySchema).cursor);
      const { id } = await conversationOf(c);
      return c.json(await listMessages(db, c.get('member').id, id, before));
    });

    app.post('/conversations/:id/read', async (c) => {
      const upToSeq = toSeq(readQuery(c, readSchema).upToSeq);
      return c.json(await markRead(parts, c.get('member').id, await conversationOf(c), upToSeq));
    });
  },
};
