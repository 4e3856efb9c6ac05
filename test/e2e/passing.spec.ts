import { daysAgo, scoresOf } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { openPet } from '../support/petScreens';
import {
  button,
  field,
  goOffline,
  goOnline,
  heading,
  pickMoment,
  press,
  shown,
  tab,
} from '../support/screen';

const DATE_LABEL = 'The day they passed away';

let member, page;
test.beforeEach(async ({ backend }) => {
  member = await backend.member();
});

async function fetchPets() {
  return (await member.get('/pets')).body.items;
}

async function returnToToday() {
  await tab(page, 'Memories').waitFor();
  await press(page, 'Back');
  await tab(page, 'Today').click();
}

test.describe('a living pet', () => {
  test.beforeEach(async ({ openApp }) => {
    await member.addPet({ birthDate: '2012-06-02' });
    page = await openApp(member);
    await button(page, 'Log today').waitFor();
    await openPet(page, 'Biscuit');
  });

  test('recording a passing adds the Tribute tab and hides the assessment', async () => {
    await expect(tab(page, 'Tribute')).toHaveCount(0);

    await press(page, 'Edit Biscuit', 'Mark as passed away', 'Remember Biscuit');

    await expect(tab(page, 'Tribute')).toBeVisible();
    await returnToToday();
    await expect(heading(page, 'We’re so sorry about Biscuit.')).toBeVisible();
    await expect(button(page, 'Log today')).toHaveCount(0);
  });

  test('a passedOn before birthDate shows a validation error', async () => {
    await press(page, 'Edit Biscuit', 'Mark as passed away');
    await pickMoment(page, DATE_LABEL, '2012-06-01');
    await press(page, 'Remember Biscuit');
    await expect(shown(page, 'can’t be before their birth date')).toBeVisible();
  });

  test('a passing recorded offline syncs after a restart', async () => {
    await goOffline(page);
    await press(page, 'Edit Biscuit', 'Mark as passed away');
    await pickMoment(page, DATE_LABEL, '2024-03-02');
    await press(page, 'Remember Biscuit');
    await tab(page, 'Tribute').waitFor();

    await page.reload();
    await goOnline(page);

    await expect.poll(fetchPets).toMatchObject([{ passedOn: '2024-03-02' }]);
  });

  test('the toast’s Undo reverts a passing', async () => {
    await press(page, 'Edit Biscuit', 'Mark as passed away', 'Remember Biscuit', 'Undo');
    await returnToToday();
    await expect(button(page, 'Log today')).toBeVisible();
  });
});

test('recording a passing selects that pet on Today', async ({ openApp }) => {
  const earlierPet = await member.addPet({ name: 'Juniper' });
  await member.write(`/pets/${earlierPet.id}/passing`, { passedOn: daysAgo(400) });
  await member.addPet();
  page = await openApp(member);
  await openPet(page, 'Biscuit');

  await press(page, 'Edit Biscuit', 'Mark as passed away', 'Remember Biscuit');
  await returnToToday();

  await expect(heading(page, 'We’re so sorry about Biscuit.')).toBeVisible();
});

test.describe('a remembered pet', () => {
  test.beforeEach(async ({ openApp }) => {
    const pet = await member.addPet();
    await member.write(`/pets/${pet.id}/assessments/${daysAgo(200)}`, { scores: scoresOf(8) });
    await member.write(`/pets/${pet.id}/passing`, { passedOn: daysAgo(2) });
    await member.write(`/pets/${pet.id}/tribute`, { body: 'The best of dogs.' });
    page = await openApp(member);
  });

  test('has its Trends link in Care history instead of on Today', async () => {
    await shown(page, 'Care history').waitFor();
    await expect(button(page, 'Trends')).toHaveCount(0);
    await shown(page, 'Care history').click();
    await expect(button(page, 'Trends')).toBeVisible();
  });

  test('keeps its tribute when the passing is undone and recorded again', async () => {
    await press(
      page,
      'Open Biscuit’s tribute',
      'Edit Biscuit',
      'Undo “passed away”',
      'Mark as living',
    );
    await tab(page, 'Memories').waitFor();
    await expect(tab(page, 'Tribute')).toHaveCount(0);

    await press(page, 'Edit Biscuit', 'Mark as passed away', 'Remember Biscuit');

    await expect(field(page, 'Biscuit’s tribute')).toHaveValue('The best of dogs.');
  });
});

test.describe('adding a remembered pet from the empty Today screen', () => {
  test.beforeEach(async ({ openApp }) => {
    page = await openApp(member);
    await press(page, 'Remember a pet who has passed away');
    await field(page, 'Name').fill('Juniper');
    await field(page, 'Species').fill('Cat');
  });

  test('shows the error for a missing passedOn without scrolling', async () => {
    await press(page, 'Save');
    await expect(shown(page, 'Please choose a date.')).toBeInViewport();
  });

  test('omits Care history from Today', async () => {
    await pickMoment(page, DATE_LABEL, daysAgo(5));
    await press(page, 'Save');
    await button(page, 'Open Juniper’s tribute').waitFor();
    await expect(shown(page, 'Care history')).toHaveCount(0);
  });

  test('links to the care circle from the memory timeline', async () => {
    await pickMoment(page, DATE_LABEL, daysAgo(5));
    await press(page, 'Save');
    await openPet(page, 'Juniper');
    await press(page, /^Care circle/);
    await expect(heading(page, 'Remember Juniper together')).toBeVisible();
  });

  test('creates the pet with status "remembered"', async () => {
    await pickMoment(page, DATE_LABEL, daysAgo(5));
    await press(page, 'Save');
    await expect.poll(fetchPets).toMatchObject([{ name: 'Juniper', status: 'remembered' }]);
  });
});
