import { PRIVACY_SECTIONS } from '@sunpatch/rules/accounts/privacy';
import { GUIDELINES } from '@sunpatch/rules/community/guidelines';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';

let backend;

beforeAll(async () => {
  backend = await startBackend({ CONTACT_EMAIL: 'care@sunpatch.example' });
});
afterAll(() => backend.stop());

const read = async (path) => String((await backend.visitor.get(path)).body);

async function submit(path, fields) {
  const reply = await fetch(backend.url + path, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: reply.status, page: await reply.text() };
}

const ask = (email) => submit('/delete-account', { email });
const confirm = (email, code = backend.lastCode(email)) =>
  submit('/delete-account/confirm', { email, code });

test('anyone can read the privacy text, the guidelines and the operator’s contact', async () => {
  const [privacy, guidelines] = [await read('/privacy'), await read('/guidelines')];
  for (const point of PRIVACY_SECTIONS.flatMap(({ points }) => points)) {
    expect(privacy).toContain(point);
  }
  for (const { body } of GUIDELINES) expect(guidelines).toContain(body);
  expect(privacy).toContain('mailto:care@sunpatch.example');
  expect((await backend.visitor.get('/operator')).body.contactEmail).toBe('care@sunpatch.example');
});

test('the emailed code deletes the account, as people type and paste', async () => {
  const member = await backend.member();
  await ask(` ${member.email.toUpperCase()} `);
  expect(backend.letters.at(-1).mail.subject).toContain('delete');
  expect((await member.get('/me')).status).toBe(200);

  const pasted = backend.lastCode(member.email).replace(/\d{3}/, ' $& ');
  expect((await confirm(member.email, pasted)).page).toContain('Your account is deleted');
  expect((await member.get('/me')).status).toBe(401);
});

test('a sign-in code deletes nothing, and a deletion code signs nobody in', async () => {
  const member = await backend.member();
  const { email } = member;
  await backend.visitor.post('/auth/code', { email });
  expect((await confirm(email)).status).toBe(400);

  await ask(email);
  const code = backend.lastCode(email);
  expect((await backend.visitor.post('/auth/verify', { email, code })).status).toBe(400);
  expect((await member.get('/me')).status).toBe(200);
});

test('the eraseWords checkbox stays checked after an invalid code', async () => {
  const fields = { email: 'noor@example.com', code: '12', eraseWords: 'on' };
  const { page } = await submit('/delete-account/confirm', fields);
  expect(page).toContain('name="eraseWords" checked');
});

test('five wrong codes end the right one', async () => {
  const member = await backend.member();
  await ask(member.email);
  const wrong = backend.lastCode(member.email) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries++) await confirm(member.email, wrong);

  expect((await confirm(member.email)).page).toContain('That code has expired');
  expect((await member.get('/me')).status).toBe(200);
});

test('only an address’s owner learns whether it has an account', async () => {
  const [known, unknown] = [(await backend.member()).email, 'nobody@example.com'];
  expect((await ask(known)).page.replaceAll(known, unknown)).toBe((await ask(unknown)).page);
  expect((await confirm(unknown)).page).toContain('There is nothing to delete');
});

test('what was typed comes back as text', async () => {
  for (const { status, page } of [await ask('"><b>Sam'), await confirm('"><b>Sam', '1')]) {
    expect(status).toBe(400);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;Sam"');
    expect(page).not.toContain('<b>');
  }
});
