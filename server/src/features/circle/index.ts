import {
  handOverSchema,
  inviteAnswerSchema,
  newInviteSchema,
} from '@sunpatch/rules/circle/invites';

import { requirePet } from '../../access/streams';
import type { Routes } from '../../http/context';
import { readBody, readId } from '../../http/input';
import type { ServerParts } from '../../parts';
import type { Feature } from '../feature';
import { readPet } from '../pets/queries';
import { acceptInvite } from './accept';
import { handOver, removeCarer } from './changes';
import { checkIn, listCheckIns } from './checkIns';
import { cancelInvite, createInvite, listOpenInvites, sweepInvites } from './invites';

function inviteRoutes(app: Routes, parts: ServerParts): void {
  const { db } = parts;

  app.post('/pets/:id/invites', async (c) => {
    const { id } = await readBody(c, newInviteSchema);
    return c.json(await createInvite(parts, c.get('member').id, readId(c), id));
  });

  app.get('/pets/:id/invites', async (c) => {
    await requirePet(db, c.get('member').id, readId(c), 'owner');
    return c.json({ items: await listOpenInvites(db, readId(c)), nextCursor: null });
  });

  app.delete('/pets/:id/invites/:inviteId', async (c) => {
    await requirePet(db, c.get('member').id, readId(c), 'owner');
    await cancelInvite(db, readId(c), readId(c, 'inviteId'));
    return c.body(null, 204);
  });

  app.post('/invites/accept', async (c) => {
    const { id } = c.get('member');
    const { code } = await readBody(c, inviteAnswerSchema);
    return c.json(await readPet(db, id, await acceptInvite(parts, id, code)));
  });
}

function memberRoutes(app: Routes, parts: ServerParts): void {
  const { db } = parts;

  app.delete('/pets/:id/carers/:memberId', async (c) => {
    const callerId = c.get('member').id;
    await removeCarer(parts, { callerId, petId: readId(c), memberId: readId(c, 'memberId') });
    return c.body(null, 204);
  });

  app.put('/pets/:id/owner', async (c) => {
    const change = { callerId: c.get('member').id, petId: readId(c) };
    await handOver(parts, { ...change, ...(await readBody(c, handOverSchema)) });
    return c.json(await readPet(db, change.callerId, change.petId));
  });

  app.on(['GET', 'POST'], '/check-ins', async (c) => {
    const { id } = c.get('member');
    if (c.req.method === 'POST') await checkIn(db, id);
    return c.json({ items: await listCheckIns(db, id), nextCursor: null });
  });
}

export const circleFeature: Feature = {
  routes(app, parts) {
    inviteRoutes(app, parts);
    memberRoutes(app, parts);
  },
  jobs: [sweepInvites],
};
