import { buildApp } from '@sunpatch/server/app';
import { findOrCreateMember } from '@sunpatch/server/features/accounts/members';
import { beginSession } from '@sunpatch/server/features/accounts/sessions';
import { profiles } from '@sunpatch/server/features/accounts/tables';
import type { ServerParts } from '@sunpatch/server/parts';
import { eq } from 'drizzle-orm';
import { hash } from 'node:crypto';

type Sample = typeof profiles.$inferInsert & { about: string };

export const SAMPLE_MEMBERS = {
  sam: {
    about: 'cares for Biscuit, and remembers Juniper',
    email: 'sam@example.com',
    displayName: 'Sam',
    bio: 'Retired teacher, and Biscuit’s person for fourteen years.',
    conditions: ['kidney_disease', 'arthritis'],
    discoverable: true,
  },
  alex: { about: 'helps Sam care for Biscuit', email: 'alex@example.com', displayName: 'Alex' },
  marta: {
    about: 'has a cat with kidney disease',
    email: 'marta@example.com',
    displayName: 'Marta',
    bio: 'Olive is eighteen and still runs the house.',
    conditions: ['kidney_disease'],
    discoverable: true,
  },
  tom: {
    about: 'is grieving',
    email: 'tom@example.com',
    displayName: 'Tom',
    bio: 'Learning to walk the old route on my own.',
    stage: 'grieving',
    conditions: ['cancer', 'arthritis'],
    discoverable: true,
  },
  expert: {
    about: 'can post expert tips',
    email: 'expert@example.com',
    displayName: 'Dr. Osei',
    isExpert: true,
  },
  moderator: {
    about: 'sees the moderation queue',
    email: 'moderator@example.com',
    displayName: 'Ruth',
    isModerator: true,
  },
} satisfies Record<string, Sample>;

export type Actor = {
  id: string;
  /** The same id on every start, so that seeding again makes nothing twice. */
  idFor: (name: string) => string;
  /** Calls the API as this member. Null if refused, as after they changed something in the app. */
  call: <Reply>(method: string, path: string, body?: object) => Promise<Reply | null>;
  /** Writes a synced record. Its stamp is in the past, so any change made in the app wins. */
  write: (path: string, content: object, updatedAt?: string) => Promise<unknown>;
};

export type Cast = Record<keyof typeof SAMPLE_MEMBERS, Actor>;

const LONG_AGO = '2024-01-01T12:00:00.000Z';

async function castMember(
  parts: ServerParts,
  { about: _about, ...sample }: Sample,
): Promise<Actor> {
  const { db } = parts;
  const app = buildApp(parts);
  const { id, displayName } = await findOrCreateMember(db, sample.email);
  if (displayName === null) await db.update(profiles).set(sample).where(eq(profiles.id, id));
  const headers = { authorization: `Bearer ${await beginSession(db, id)}` };

  async function call<Reply>(method: string, path: string, body?: object): Promise<Reply | null> {
    const response = await app.request(path, {
      method,
      headers,
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (response.status === 400 || response.status >= 500)
      console.warn(`A sample was refused: ${method} ${path} ${text}`);
    return response.ok && text ? (JSON.parse(text) as Reply) : null;
  }

  return {
    id,
    call,
    idFor: (name) =>
      hash('md5', `${id} ${name}`).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    write: (path, content, updatedAt = LONG_AGO) => call('PUT', path, { ...content, updatedAt }),
  };
}

export async function castSamples(parts: ServerParts): Promise<Cast> {
  const members = Object.entries(SAMPLE_MEMBERS).map(async ([name, sample]) => [
    name,
    await castMember(parts, sample),
  ]);
  return Object.fromEntries(await Promise.all(members)) as Cast;
}
