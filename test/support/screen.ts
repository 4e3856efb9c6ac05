import { join } from 'node:path';

import { APP_FOLDER } from './appServer';

// Screens below the top one, and other tabs, stay in the page. These find only what a person meets.
const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const dialog = (page) => page.getByRole('dialog').or(page.getByRole('alertdialog'));

/** Visible text. A string matches any part of it. */
export function shown(scope, text) {
  const page = scope.page?.() ?? scope;
  return scope
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** Presses buttons by name, one after another. */
export async function press(scope, ...names) {
  for (const name of names) await button(scope, name).click();
}

/** Sets a date or time field, given the start of its label. */
export async function pickMoment(page, label, value) {
  await page.getByRole('button', { name: new RegExp(`^${label}[^,]*, `) }).click();
  const sheet = dialog(page).last();
  await sheet.locator('input[type=date], input[type=time]').fill(value);
  await press(sheet, 'Done');
}

export async function signInAs(page, backend, email) {
  await backend.forgetCodeLimits();
  await field(page, 'Email').fill(email);
  await press(page, 'Send my code');
  await enterCode(page, backend, email);
}

export async function enterCode(page, backend, email) {
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(backend.lastCode(email));
  await press(page, 'Sign in');
  await field(page, 'Six-digit code').waitFor({ state: 'detached' });
}

/** Cuts the network. The app's own files still load, as they do on a phone, so `page.reload()` is a restart. */
export async function goOffline(page) {
  await page.context().route(`${new URL(page.url()).origin}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: join(APP_FOLDER, pathname === '/' ? 'index.html' : decodeURIComponent(pathname)),
    });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}

/** Everything that the app holds on the phone, the token included. */
export function storedKeys(page) {
  return page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('keyval-store'));
    const keys = await result(database.transaction('keyval').objectStore('keyval').getAllKeys());
    return [...keys, ...Object.keys(localStorage).filter((key) => key.endsWith('token'))];
  });
}
