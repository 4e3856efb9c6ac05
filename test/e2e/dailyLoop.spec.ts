import { daysAgo, scoresOf } from '../support/callers';
import { expect, test } from '../support/fixtures';
import {
  button,
  dialog,
  field,
  goOffline,
  goOnline,
  heading,
  press,
  shown,
  tab,
} from '../support/screen';

async function withPet({ backend, openApp }, options) {
  const member = await backend.member();
  const pet = await member.addPet();
  await options?.before?.(member, pet);
  const page = await openApp(member, options?.phone);
  const stored = async () => (await member.get(`/pets/${pet.id}/assessments`)).body.items;
  return { member, pet, page, stored };
}

async function score(page, scores) {
  await expect(page.getByRole('slider')).toHaveCount(7);
  for (const [index, value] of Object.values(scores).entries()) {
    await page.getByRole('slider').nth(index).press('End');
    for (let step = 10; step > value; step -= 1) await page.keyboard.press('ArrowLeft');
  }
}

async function logToday(page, scores) {
  await press(page, 'Log today');
  await score(page, scores);
  await press(page, 'Save');
}

const todayCard = (page) => page.getByTestId('todays-assessment');

test('a new account adds its first pet, which is then living in Pets', async ({
  backend,
  openApp,
}) => {
  const member = await backend.member();
  const page = await openApp(member);
  await press(page, 'Add your first pet');
  await field(page, 'Name').fill(' Biscuit ');
  await press(page, 'Save');
  await expect(shown(page, 'Please say what kind of animal.')).toBeVisible();
  await field(page, 'Species').fill('Dog');
  await press(page, 'Save');

  await tab(page, 'Pets').click();
  await expect(page.getByRole('button', { name: /^Biscuit.*living/i })).toBeVisible();
  await expect
    .poll(async () => (await member.get('/pets')).body.items)
    .toMatchObject([{ name: 'Biscuit', status: 'living' }]);
});

test('eight in every item is 56, good, and a green cell with a symbol', async ({
  backend,
  openApp,
}) => {
  const { page } = await withPet({ backend, openApp });
  await logToday(page, scoresOf(8));
  await expect(dialog(page)).toContainText(/56 of 70.*Good/);
  await press(page, 'Done', 'Calendar');

  const cell = page.getByRole('button', { name: /: Good, 56 of 70/ });
  await expect(cell).toHaveCSS('background-color', 'rgb(215, 240, 227)');
  await expect(cell.locator('[aria-hidden]')).toBeVisible();
  await expect(button(page, 'Edit this day')).toBeVisible();
});

test('one score of two lowers 56 to monitor, and says why', async ({ backend, openApp }) => {
  const { page } = await withPet({ backend, openApp });
  await logToday(page, scoresOf(9, { pain: 2 }));
  await expect(dialog(page)).toContainText(
    /56 of 70.*Monitor.*lowers the day one step: Comfort from pain.*call your vet/,
  );
});

test('the low-score notice opens Get help now', async ({ backend, openApp }) => {
  const { page } = await withPet({ backend, openApp });
  await logToday(page, scoresOf(10, { pain: 3 }));

  await press(dialog(page), 'Get help now');

  await expect(heading(page, 'Biscuit’s vet')).toBeVisible();
});

test('opening the form again edits the day’s one record, which can be deleted', async ({
  backend,
  openApp,
}) => {
  const { page, stored } = await withPet({ backend, openApp });
  await logToday(page, scoresOf(8));
  await press(page, 'Done', 'Edit today’s entry', 'Lower Appetite', 'Save', 'Done');
  await expect(todayCard(page)).toContainText('55 of 70');
  await expect.poll(stored).toMatchObject([{ total: 55, otherVersions: [] }]);

  await press(page, 'Edit today’s entry', 'Delete this entry', 'Delete');
  await expect(button(page, 'Log today')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('an offline save is pending, also after a restart, until the network returns', async ({
  backend,
  openApp,
}) => {
  const { page, stored } = await withPet({ backend, openApp });
  await button(page, 'Log today').waitFor();
  await goOffline(page);
  await logToday(page, scoresOf(8));
  await press(page, 'Done');
  await expect(todayCard(page)).toContainText('Pending');
  await page.reload();
  await expect(todayCard(page)).toContainText(/56 of 70.*Pending/);
  expect(await stored()).toEqual([]);

  await goOnline(page);
  await expect(todayCard(page)).not.toContainText('Pending');
  expect(await stored()).toMatchObject([{ total: 56 }]);
});

test('an unchanged day takes three taps, however long ago the last entry was', async ({
  backend,
  openApp,
}) => {
  const before = (member, pet) => member.logDay(pet, daysAgo(200), scoresOf(7), 'Not to be copied');
  const { page, stored } = await withPet({ backend, openApp }, { before });
  await button(page, 'Log today').waitFor();
  await page.reload();
  await press(page, 'Log today', 'Start from last entry', 'Save');
  await expect.poll(stored).toMatchObject([{ total: 49 }, { total: 49, note: null }]);
});

test('a score speaks its value, and a tap on its track sets it', async ({ backend, openApp }) => {
  const { page, stored } = await withPet({ backend, openApp });
  await press(page, 'Log today');
  const appetite = page.getByRole('slider', { name: 'Appetite' });
  await expect(appetite).toHaveAttribute('aria-valuetext', 'Not scored yet');
  await appetite.click();
  await expect(appetite).toHaveAttribute('aria-valuetext', '5 out of 10');

  await score(page, scoresOf(7));
  await appetite.press('ArrowUp');
  await expect(appetite).toHaveAttribute('aria-valuetext', '8 out of 10');
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject([{ scores: { appetite: 8 } }]);
});

test('a rejected form keeps its values across a restart', async ({ backend, openApp }) => {
  const { page } = await withPet({ backend, openApp });
  const note = '🐾'.repeat(501);
  await press(page, 'Log today', 'Raise Appetite');
  await field(page, 'Note (optional)').fill(note);
  await press(page, 'Save');
  await expect(shown(page, 'Please choose a score.')).toHaveCount(6);
  await expect(shown(page, 'Please use 500 characters or fewer.')).toBeVisible();

  await page.reload();
  await press(page, 'Log today');
  await expect(field(page, 'Note (optional)')).toHaveValue(note);
  await expect(shown(page, '1 of 7 scored')).toBeVisible();
});

for (const [answer, expectedNote] of [
  ['Discard', ''],
  ['Cancel', 'Ate well'],
]) {
  test(`answering ${answer} to the discard prompt leaves the note "${expectedNote}"`, async ({
    backend,
    openApp,
  }) => {
    const { page } = await withPet({ backend, openApp });
    await press(page, 'Log today');
    await field(page, 'Note (optional)').fill('Ate well');
    await press(page, 'Back', 'Log today', 'Discard');

    await press(dialog(page), answer);

    await expect(field(page, 'Note (optional)')).toHaveValue(expectedNote);
  });
}

test('a form opened before midnight saves that day, and Today moves on', async ({
  backend,
  openApp,
}) => {
  const phone = { timezoneId: 'America/Los_Angeles', now: '2026-01-15T23:50:00-08:00' };
  const { member, page, stored } = await withPet({ backend, openApp }, { phone });
  await press(page, 'Log today');
  await score(page, scoresOf(8));
  await page.clock.fastForward('12:00');
  await press(page, 'Save', 'Done');
  await expect(todayCard(page)).toContainText('Friday, January 16 · not logged yet');
  await expect.poll(stored).toMatchObject([{ day: '2026-01-15' }]);

  const inAuckland = await openApp(member, {
    timezoneId: 'Pacific/Auckland',
    now: '2026-01-17T09:00:00+13:00',
  });
  await press(inAuckland, 'Calendar');
  await expect(button(inAuckland, 'Thursday, January 15: Good, 56 of 70')).toBeVisible();
});

for (const [locale, column] of [
  ['en-US', 0],
  ['en-GB', 6],
]) {
  test(`in ${locale}, August 2027 starts in column ${column + 1} and shows the 31st`, async ({
    backend,
    openApp,
  }) => {
    const { page } = await withPet(
      { backend, openApp },
      { phone: { locale, now: '2027-08-20T12:00:00Z' } },
    );
    await press(page, 'Calendar');
    const cells = page.getByRole('button', { name: /not logged/ });
    await expect(cells).toHaveCount(31);
    await expect(cells.last()).toBeInViewport();
    await expect(cells.last()).toBeDisabled();
    const lefts = await cells.evaluateAll((all) =>
      all.map((cell) => Math.round(cell.getBoundingClientRect().left)),
    );
    expect([...new Set(lefts)].sort((a, b) => a - b).indexOf(lefts[0])).toBe(column);
  });
}

test('a logged day opens read-only, and a blank past day opens a new entry', async ({
  backend,
  openApp,
}) => {
  const phone = { timezoneId: 'America/New_York', now: '2026-04-02T12:00:00-04:00' };
  const before = (member, pet) =>
    Promise.all(
      ['07', '08', '09'].map((day) =>
        member.logDay(pet, `2026-03-${day}`, scoresOf(6), `Note ${day}`),
      ),
    );
  const { page, stored } = await withPet({ backend, openApp }, { phone, before });
  await press(page, 'Calendar', 'Previous month');
  await expect(page.getByRole('button', { name: /: Monitor, 42/ })).toHaveCount(3);
  await press(page, 'Sunday, March 8: Monitor, 42 of 70');
  await expect(page.getByTestId('day-detail')).toContainText('Note 08');

  await press(page, 'Tuesday, March 10: not logged');
  await score(page, scoresOf(10));
  await press(page, 'Save', 'Done');
  await expect(heading(page, 'March 2026')).toBeVisible();
  await expect
    .poll(async () => (await stored()).at(-1))
    .toMatchObject({ day: '2026-03-10', total: 70 });
});

test('a refused entry shows its reason, and waits to be retried or discarded', async ({
  backend,
  openApp,
}) => {
  const { page } = await withPet(
    { backend, openApp },
    { phone: { now: Date.now() + 5 * 86_400_000 } },
  );
  await logToday(page, scoresOf(8));
  await press(page, 'Done', 'Review', 'Retry');
  await expect(shown(page, 'A day in the future can’t be logged yet.')).toBeVisible();
  await press(page, 'Back');
  await expect(todayCard(page)).toContainText('Not sent');
  await press(page, 'Review', 'Discard');
  await press(dialog(page), 'Discard');
  await expect(heading(page, 'Everything has been sent')).toBeVisible();
});

test('a full phone says so, and never says saved', async ({ backend, openApp }) => {
  const { page } = await withPet({ backend, openApp });
  await press(page, 'Log today');
  await score(page, scoresOf(8));
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('out of space');
  await expect(dialog(page)).toHaveCount(0);
  await expect(shown(page, '7 of 7 scored')).toBeVisible();
});
