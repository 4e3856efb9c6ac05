import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { markPetRemembered, row } from '../support/plan';
import { button, goOffline, press, shown, tab } from '../support/screen';

test('urgent signs are available offline before sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await goOffline(page);
  await press(page, 'Get help now');

  await expect(shown(page, 'Collapse, or a seizure')).toBeVisible();
});

test('support lines follow the device’s region', async ({ openApp }) => {
  const page = await openApp(null, { locale: 'en-GB' });
  await press(page, 'Get help now');
  await tab(page, 'For you').click();

  await expect(row(page, 'Call ')).toHaveText([/0800 096 6606/, /0800 024 9494/, /116 123/]);
});

test('a vet’s number saved offline is listed as a call button', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  await button(page, 'Log today').waitFor();
  await goOffline(page);
  await press(page, 'Get help now');
  await row(page, 'Add your vet’s numbers').click();
  await page.getByRole('textbox', { name: 'Out-of-hours' }).fill('555 010 0199');
  await press(page, 'Save');

  await expect(button(page, 'Call Out of hours, 555 010 0199')).toBeVisible();
});

test('a remembered pet’s vet stays listed', async ({ backend, openApp }) => {
  const { member, pet } = await createPetOwner(backend, { vetPhone: '555 010 0142' });
  await markPetRemembered(member, pet);
  const page = await openApp(member);
  await shown(page, 'Remembered').waitFor();
  await press(page, 'Get help now');
  await tab(page, 'For your pet').click();

  await expect(button(page, 'Call Your vet, 555 010 0142')).toBeVisible();
});
