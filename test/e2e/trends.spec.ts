import { daysAgo } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { field, goOffline, press, radio, shown, tab } from '../support/screen';

const EMPTY_MESSAGE = 'Log a few days to see trends';
const FEBRUARY_14 = { timezoneId: 'UTC', now: '2026-02-14T12:00:00Z' };

const getChart = (page) => page.getByRole('img', { name: /, out of \d+\./ });

async function openTrends(openApp, member, options) {
  const page = await openApp(member, options);
  await press(page, 'Trends');
  return page;
}

test('a second assessment replaces the empty message with a 2-point chart', async ({
  backend,
  openApp,
}) => {
  const { member, addAssessment } = await createPetOwner(backend);
  await addAssessment(daysAgo(1), 8);
  const page = await openTrends(openApp, member);
  await expect(shown(page, EMPTY_MESSAGE)).toBeVisible();

  await press(page, 'Back', 'Log today', 'Start from last entry', 'Save', 'Done', 'Trends');
  await expect(getChart(page).locator('circle')).toHaveCount(2);
});

test('days without an assessment are gaps, across a year boundary', async ({
  backend,
  openApp,
}) => {
  const { member, addAssessment } = await createPetOwner(backend);
  await addAssessment('2025-12-26', 3);
  await addAssessment('2025-12-28', 8);
  await addAssessment('2026-01-02', 6);
  const page = await openTrends(openApp, member, { timezoneId: 'UTC', now: '2026-01-02T12:00Z' });
  await tab(page, '7 days').click();

  await expect(getChart(page).locator('circle')).toHaveCount(2);
  await expect(getChart(page).locator('path')).not.toHaveAttribute('d', /L/);
  await expect(shown(page, '49 of 70')).toBeVisible();
});

for (const [timezoneId, now] of [
  ['America/New_York', '2026-03-09T22:30:00-04:00'],
  ['Pacific/Auckland', '2026-03-11T09:00:00+13:00'],
]) {
  test(`in ${timezoneId}, the chart’s text lists the stored dates`, async ({
    backend,
    openApp,
  }) => {
    const owner = await createPetOwner(backend, { timeZone: 'America/Los_Angeles' });
    // Daylight saving time in the US starts on 2026-03-08.
    for (const day of ['2026-03-07', '2026-03-08', '2026-03-09']) await owner.addAssessment(day, 8);
    const page = await openTrends(openApp, owner.member, { timezoneId, now });

    await expect(getChart(page)).toHaveAccessibleName(
      'Daily total, out of 70. Mar 7: 56. Mar 8: 56. Mar 9: 56',
    );
  });
}

test('a remembered pet’s range ends on the date of death', async ({ backend, openApp }) => {
  const { member, addAssessment, putRecord } = await createPetOwner(backend);
  await addAssessment('2025-02-02', 8);
  await addAssessment('2025-02-14', 4);
  const page = await openTrends(openApp, member);
  await putRecord('passing', { passedOn: '2025-02-14' });

  await expect(getChart(page)).toHaveAccessibleName(/Feb 2: 56\. Feb 14: 28$/);
});

test.describe('with two weeks of assessments and a medicine', () => {
  let member;

  test.beforeAll(async ({ backend }) => {
    const owner = await createPetOwner(backend);
    for (const day of ['02', '03', '04']) {
      await owner.addAssessment(`2026-02-${day}`, 8, { appetite: 7 });
    }
    for (const day of ['09', '10', '11', '12']) {
      await owner.addAssessment(`2026-02-${day}`, 8, { appetite: 4 });
    }
    await owner.addMedicine({ name: 'Joint chew', startsOn: '2026-02-03', endsOn: '2026-02-10' });
    await owner.addMedicine({ name: 'Fluids', startsOn: '2026-02-03' });
    member = owner.member;
  });

  test('selecting an item charts its scores', async ({ openApp }) => {
    const page = await openTrends(openApp, member, FEBRUARY_14);
    await press(page, 'Change line');
    await radio(page, 'Appetite').click();
    await expect(getChart(page)).toHaveAccessibleName(
      /^Appetite, out of 10\. Feb 2: 7.*Feb 12: 4$/,
    );
  });

  test('the legend lists medicine start and end dates', async ({ openApp }) => {
    const page = await openTrends(openApp, member, FEBRUARY_14);
    await expect(shown(page, / (began|ended) /)).toHaveText([
      'Fluids, Joint chew began Feb 3',
      'Joint chew ended Feb 10',
    ]);
  });

  test('the week comparison shows averages with their day counts', async ({ openApp }) => {
    const page = await openTrends(openApp, member, FEBRUARY_14);
    await expect(page.getByRole('group', { name: 'Appetite: 7.0, then 4.0' })).toBeVisible();
    await expect(page.getByTestId('weeks')).toContainText(
      'from 3 days logged in Feb 1 – Feb 7 and 4 days in Feb 8 – Feb 14',
    );
  });

  test('the week comparison is withheld below 3 logged days', async ({ openApp }) => {
    const page = await openTrends(openApp, member, { ...FEBRUARY_14, now: '2026-02-17T12:00Z' });
    await expect(page.getByTestId('weeks')).toContainText(
      'A fair comparison needs 3 logged days in each week. Feb 4 – Feb 10 has 3 days, and Feb 11 – Feb 17 has 2 days.',
    );
  });
});

test.describe('note search', () => {
  let member;

  test.beforeAll(async ({ backend }) => {
    const owner = await createPetOwner(backend);
    await owner.addAssessment(daysAgo(900), 6, { note: 'Slipped on the STAIRS at Zoë’s' });
    await owner.addAssessment(daysAgo(2), 8, { note: 'Managed the stairs' });
    member = owner.member;
  });

  test('finds a 900-day-old note after an offline restart', async ({ openApp }) => {
    const page = await openTrends(openApp, member);
    await goOffline(page);
    await page.reload();
    await press(page, 'Trends', 'Search notes');
    await field(page, 'Search notes').fill("zoe's stairs ");
    await expect(page.getByTestId('found-note')).toHaveText([/Slipped on the STAIRS/]);
  });

  test('a result opens its day in the calendar', async ({ openApp }) => {
    const page = await openTrends(openApp, member);
    await press(page, 'Search notes');
    await page.getByTestId('found-note').filter({ hasText: 'Slipped' }).click();
    await expect(page.getByTestId('day-detail')).toContainText('Slipped on the STAIRS');
  });
});
