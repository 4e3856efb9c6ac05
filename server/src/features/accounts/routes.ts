import { endedTokenSchema } from '@sunpatch/rules/accounts/ownData';
import { profileChangeSchema } from '@sunpatch/rules/accounts/profile';
import { codeAnswerSchema, codeRequestSchema } from '@sunpatch/rules/accounts/signIn';
import type { SignedIn } from '@sunpatch/rules/accounts/signIn';
import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';

import { clientAddress } from '../../http/clientAddress';
import type { Routes } from '../../http/context';
import { readBody } from '../../http/input';
import type { ServerParts } from '../../parts';
import { renameInCircles } from '../circle/roster';
import { redeemCode, sendCode } from './codes';
import { belongedToDeletedAccount } from './deletedMarks';
import { findOrCreateMember, readOwnProfile } from './members';
import { beginSession } from './sessions';
import { profiles, sessions } from './tables';

export function signInRoutes(app: Routes, parts: ServerParts): void {
  app.post('/auth/code', async (c) => {
    const { email } = await readBody(c, codeRequestSchema);
    await sendCode(parts, email, clientAddress(c, parts.settings.TRUSTED_PROXIES));
    return c.body(null, 204);
  });

  app.post('/auth/verify', async (c) => {
    const { email, code, previous } = await readBody(c, codeAnswerSchema);
    await redeemCode(parts, email, code);
    const profile = await findOrCreateMember(parts.db, email, previous);
    return c.json({ token: await beginSession(parts.db, profile.id), profile } satisfies SignedIn);
  });

  app.post('/auth/deleted', async (c) => {
    const { token } = await readBody(c, endedTokenSchema);
    return c.json({ deleted: await belongedToDeletedAccount(parts.db, token) });
  });
}

export function accountRoutes(app: Routes, parts: ServerParts): void {
  const { db, events } = parts;

  app.post('/auth/sign-out', async (c) => {
    const tokenHash = c.get('tokenHash');
    await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    events.emit('sessionEnded', c.get('member').id, tokenHash);
    return c.body(null, 204);
  });

  app.post('/auth/sign-out-everywhere', async (c) => {
    const { id } = c.get('member');
    await db.delete(sessions).where(eq(sessions.memberId, id));
    events.emit('sessionEnded', id);
    return c.body(null, 204);
  });

  app.get('/me', async (c) => c.json(await readOwnProfile(db, c.get('member').id)));

  app.patch('/me', async (c) => {
    const member = c.get('member');
    const change = await readBody(c, profileChangeSchema);
    if (Object.keys(change).length === 0) return c.json(await readOwnProfile(db, member.id));
    const [profile] = await db
      .update(profiles)
      .set(change)
      .where(eq(profiles.id, member.id))
      .returning();
    // No row is returned if the account was deleted after the token was checked.
    if (!profile) throw Refusal.notFound('your account');
    events.emit('memberChanged', member.id);
    if (change.displayName !== undefined) await renameInCircles(parts, member.id);
    return c.json(profile);
  });
}
