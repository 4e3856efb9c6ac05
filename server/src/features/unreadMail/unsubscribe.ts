import { and, eq } from 'drizzle-orm';
import { html } from 'hono/html';
import { timingSafeEqual } from 'node:crypto';

import { computeHmac } from '../../computeHmac';
import type { Routes } from '../../http/context';
import type { ServerParts } from '../../parts';
import { publicUrl } from '../../settings';
import type { Settings } from '../../settings';
import { preferences } from '../preferences/tables';
import { writeRecord } from '../sync/write';
import { webPage } from '../webPages/frame';
import type { WebPage } from '../webPages/frame';

const PAGES = {
  question: {
    title: 'Stop emails about messages?',
    body: html`<p>You’ll still find your messages in the app.</p>
      <form method="post"><button>Stop these emails</button></form>`,
  },
  done: {
    title: 'These emails have stopped',
    body: html`<p>You can turn them on again in the app, under Settings.</p>`,
  },
  broken: {
    title: 'This link doesn’t work',
    body: html`<p>It may have been cut short. You can also stop these emails in Settings.</p>`,
    status: 404,
  },
} satisfies Record<string, WebPage>;

function signMemberId(settings: Settings, memberId: string): string {
  return computeHmac(settings, `unsubscribe:${memberId}`);
}

function isSigned(settings: Settings, memberId: string, signature: string): boolean {
  const [given, right] = [Buffer.from(signature), Buffer.from(signMemberId(settings, memberId))];
  return given.length === right.length && timingSafeEqual(given, right);
}

export function unsubscribeUrl(settings: Settings, memberId: string): string {
  return publicUrl(settings, `/unsubscribe/${memberId}.${signMemberId(settings, memberId)}`);
}

async function turnEmailsOff(parts: ServerParts, memberId: string): Promise<void> {
  const name = 'message_emails';
  const [held] = await parts.db
    .select()
    .from(preferences)
    .where(and(eq(preferences.userId, memberId), eq(preferences.name, name)));
  if (!held?.enabled) return;
  await writeRecord(parts, {
    memberId,
    kind: 'preference',
    key: { name },
    content: { enabled: false, value: null },
    // The device that turned it on may have a fast clock.
    updatedAt: new Date(Math.max(Date.now(), Date.parse(held.updatedAt) + 1)).toISOString(),
  });
}

export function unsubscribeRoutes(app: Routes, parts: ServerParts): void {
  const { settings } = parts;
  app.on(['GET', 'POST'], '/unsubscribe/:ticket', async (c) => {
    const [memberId = '', signature = ''] = c.req.param('ticket').split('.');
    if (!isSigned(settings, memberId, signature)) return webPage(c, settings, PAGES.broken);
    // Mail scanners open every link, so opening it only asks.
    if (c.req.method !== 'POST') return webPage(c, settings, PAGES.question);
    await turnEmailsOff(parts, memberId);
    return webPage(c, settings, PAGES.done);
  });
}
