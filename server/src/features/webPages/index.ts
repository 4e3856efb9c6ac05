import type { Operator } from '@sunpatch/rules/accounts/ownData';
import { codeAnswerSchema, codeRequestSchema } from '@sunpatch/rules/accounts/signIn';
import { parseInput } from '@sunpatch/rules/input/check';
import { REFUSAL_STATUS } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';

import { clientAddress } from '../../http/clientAddress';
import type { Routes } from '../../http/context';
import { toRefusal } from '../../http/errors';
import { readForm } from '../../http/input';
import type { ServerParts } from '../../parts';
import { contactEmail } from '../../settings';
import { redeemCode, sendCode } from '../accounts/codes';
import { profiles } from '../accounts/tables';
import type { Feature } from '../feature';
import { deleteAccount } from '../ownData/deleteAccount';
import { codePage, DELETED_PAGE, emailPage, NO_ACCOUNT_PAGE } from './deletionPages';
import type { Typed } from './deletionPages';
import { webPage } from './frame';
import type { WebPage } from './frame';
import { GUIDELINES_PAGE, privacyPage } from './texts';

// Any address gets a code, so that the page tells only its owner whether it has an account.
async function askForCode(parts: ServerParts, typed: Typed, client: string): Promise<WebPage> {
  const { email } = parseInput(codeRequestSchema, { email: typed.email });
  await sendCode(parts, email, client, 'deletion');
  return codePage({ email });
}

async function deleteByCode(parts: ServerParts, { eraseWords, ...typed }: Typed): Promise<WebPage> {
  const { email, code } = parseInput(codeAnswerSchema, typed);
  await redeemCode(parts, email, code, 'deletion');
  const [member] = await parts.db.select().from(profiles).where(eq(profiles.email, email));
  if (!member) return NO_ACCOUNT_PAGE;
  await deleteAccount(parts, { memberId: member.id, eraseWords: eraseWords === 'on' });
  return DELETED_PAGE;
}

function deletionRoutes(app: Routes, parts: ServerParts): void {
  const { settings, log } = parts;
  const again = (page: typeof codePage, typed: Typed) => (fault: unknown) => {
    const { code, message } = toRefusal(fault, log);
    return { ...page(typed, message), status: REFUSAL_STATUS[code] };
  };

  app.get('/delete-account', (c) => webPage(c, settings, emailPage()));

  app.post('/delete-account', async (c) => {
    const typed = await readForm(c);
    const asked = askForCode(parts, typed, clientAddress(c, settings.TRUSTED_PROXIES));
    return webPage(c, settings, await asked.catch(again(emailPage, typed)));
  });

  app.post('/delete-account/confirm', async (c) => {
    const typed = await readForm(c);
    return webPage(c, settings, await deleteByCode(parts, typed).catch(again(codePage, typed)));
  });

  app.get('/delete-account/confirm', (c) => c.redirect('/delete-account'));
}

export const webPagesFeature: Feature = {
  openRoutes(app, parts) {
    const { settings } = parts;
    const operator: Operator = { contactEmail: contactEmail(settings) };

    app.get('/operator', (c) => c.json(operator));
    app.get('/privacy', (c) => webPage(c, settings, privacyPage(operator.contactEmail)));
    app.get('/guidelines', (c) => webPage(c, settings, GUIDELINES_PAGE));
    deletionRoutes(app, parts);
  },
};
