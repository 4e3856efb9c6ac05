import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { button, dialog, field, press } from '../support/screen';

const MAX_TAB_PRESSES = 60;

const isFocused = (locator) => locator.evaluate((element) => element === document.activeElement);

/** Presses Tab until `locator` has focus. */
async function focusWithTab(locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount += 1) {
    if (await isFocused(locator)) return;
    await locator.page().keyboard.press('Tab');
  }
  throw new Error(`${locator} did not receive focus in ${MAX_TAB_PRESSES} Tab presses`);
}

async function activateButton(page, name) {
  await focusWithTab(button(page, name));
  await page.keyboard.press('Enter');
}

async function typeInField(page, name, text) {
  await focusWithTab(field(page, name));
  await page.keyboard.type(text);
}

test.describe('at 320 pt with 200% text', () => {
  test.use({ largeText: true });

  test('a new member can log a first day with the keyboard alone', async ({ backend, openApp }) => {
    const email = 'keyboard@example.com';
    const page = await openApp();

    await typeInField(page, 'Email', email);
    await activateButton(page, 'Send my code');
    await field(page, 'Six-digit code').waitFor();
    await typeInField(page, 'Six-digit code', backend.lastCode(email));
    await activateButton(page, 'Sign in');
    await typeInField(page, 'Display name', 'Noor');
    await activateButton(page, 'Continue');
    await activateButton(page, 'Add your first pet');
    await typeInField(page, 'Name', 'Biscuit');
    await typeInField(page, 'Species', 'Dog');
    await activateButton(page, 'Save');
    await activateButton(page, 'Log today');
    await expect(page.getByRole('slider')).toHaveCount(7);
    for (const slider of await page.getByRole('slider').all()) {
      await focusWithTab(slider);
      await page.keyboard.press('End');
    }
    await activateButton(page, 'Save');

    await expect(dialog(page)).toContainText('70 of 70');
  });

  test('no date in the calendar is clipped or wrapped', async ({ backend, openApp }) => {
    const { member } = await createPetOwner(backend);
    const page = await openApp(member);
    await press(page, 'Calendar');
    const twoDigitDates = page.getByRole('button', { name: /not logged/ }).getByText(/^\d\d$/);
    await twoDigitDates.first().waitFor();

    const brokenDates = await twoDigitDates.evaluateAll((elements) =>
      elements.filter((element) => {
        const range = new Range();
        range.selectNodeContents(element);
        return element.scrollWidth > element.clientWidth || range.getClientRects().length > 1;
      }),
    );

    expect(brokenDates).toHaveLength(0);
  });
});

test('closing a sheet with Escape returns focus to its opener', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  await activateButton(page, 'Biscuit, switch pet');
  await expect(dialog(page)).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(button(page, 'Biscuit, switch pet')).toBeFocused();
});

test('a five-line note and Save are both visible at 375 × 667', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member, { viewport: { width: 375, height: 667 } });
  await press(page, 'Log today');

  await typeInField(page, 'Note (optional)', 'One\nTwo\nThree\nFour\nFive');

  await expect(field(page, 'Note (optional)')).toBeInViewport({ ratio: 0.85 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});
