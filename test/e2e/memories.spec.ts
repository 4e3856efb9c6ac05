import { randomUUID } from 'node:crypto';

import { daysAgo, pullRecords } from '../support/callers';
import { createSharedPet } from '../support/circle';
import { expect, test } from '../support/fixtures';
import { openPet } from '../support/petScreens';
import { addPhotoMemory, choosePhotos, drawPhoto } from '../support/photos';
import {
  button,
  dialog,
  field,
  goOffline,
  goOnline,
  pickMoment,
  press,
  shown,
  tab,
} from '../support/screen';

let owner, carer, pet, page;
test.beforeEach(async ({ backend }) => {
  ({ owner, carer, pet } = await createSharedPet(backend));
});

async function fetchCaptions() {
  return (await pullRecords(owner, 'memory')).map(({ caption }) => caption);
}

/** FlashList recycles its cells, so DOM order differs from visual order. */
function getTopRowText() {
  return page.getByTestId('memory-row').evaluateAll((rows) => {
    rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return rows[0].textContent;
  });
}

function fetchMilestones() {
  return pullRecords(owner, 'milestone');
}

test.describe('memories', () => {
  test.beforeEach(async ({ openApp }) => {
    await addPhotoMemory(owner, pet, { caption: 'The new house', takenOn: '2020-05-01' });
    await addPhotoMemory(owner, pet, { caption: 'The first snow', takenOn: '2013-01-20' });
    page = await openApp(owner);
    await openPet(page, 'Biscuit');
  });

  test('the timeline links to the draft of an unsaved memory', async () => {
    await press(page, 'Add a memory');
    await field(page, 'Words').fill('His blanket');

    await press(page, 'Back', 'Finish it');

    await expect(field(page, 'Words')).toHaveValue('His blanket');
  });

  test('a text memory saved offline syncs after a restart', async () => {
    await goOffline(page);
    await press(page, 'Add a memory');
    await field(page, 'Words').fill('The slipper');
    await press(page, 'Save');
    await shown(page, 'Pending').waitFor();

    await page.reload();
    await goOnline(page);

    await expect.poll(fetchCaptions).toContain('The slipper');
  });

  test('a memory with no caption and no photo shows a validation error', async () => {
    await press(page, 'Add a memory', 'Save');
    await expect(shown(page, 'Please write a few words, or add a photo.')).toBeVisible();
  });

  test('editing a memory’s date reorders the timeline', async () => {
    await press(page, 'Edit the memory of May 1, 2020');
    await pickMoment(page, 'Date', '2012-08-09');
    await press(page, 'Save');
    await expect.poll(getTopRowText).toContain('The first snow');
  });

  test('saving several photos creates one memory each, with the caption on one', async () => {
    await press(page, 'Add a memory');
    await choosePhotos(page, 'Add photos', Array(3).fill(await drawPhoto()));
    await press(page, 'Remove photo 3');
    await field(page, 'Words').fill('At the sea');
    await press(page, 'Save');

    await expect
      .poll(async () => (await fetchCaptions()).sort())
      .toEqual(['At the sea', 'The first snow', 'The new house', null]);
  });

  test('the viewer’s Next button scrolls to the next photo', async () => {
    await press(page, 'View the photo of May 1, 2020', 'Next photo');
    await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport({ ratio: 0.99 });
  });

  test('scrolling the viewer shows the next photo’s caption', async () => {
    await press(page, 'View the photo of May 1, 2020');
    await page.getByRole('img', { name: 'Photo 1' }).hover();
    await page.mouse.wheel(page.viewportSize().width, 0);
    await expect(dialog(page)).toContainText(/The first snow.*2 of 2/);
  });

  test('deleting from the viewer removes only the displayed memory', async () => {
    await press(page, 'View the photo of May 1, 2020', 'Next photo', 'Delete memory', 'Delete');
    await expect.poll(fetchCaptions).toEqual(['The new house']);
  });
});

test('scrolling reaches the oldest of 120 memories', async ({ openApp }) => {
  for (let dayCount = 1; dayCount <= 120; dayCount += 1) {
    const memory = { kind: 'text', caption: `Memory ${dayCount}`, takenOn: daysAgo(dayCount) };
    await owner.write(`/pets/${pet.id}/memories/${randomUUID()}`, memory);
  }
  page = await openApp(owner);
  await openPet(page, 'Biscuit');
  await page.getByTestId('memory-row').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await shown(page, 'Memory 120').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test.describe('a carer', () => {
  test.beforeEach(async ({ openApp }) => {
    await addPhotoMemory(owner, pet);
    page = await openApp(carer);
    await openPet(page, 'Biscuit');
  });

  test('sees the author of a memory', async () => {
    await expect(page.getByTestId('memory-row')).toContainText('Sam');
  });

  test('has no button to edit the pet', async () => {
    await expect(button(page, 'Edit Biscuit')).toHaveCount(0);
  });
});

test.describe('milestones', () => {
  test.beforeEach(async ({ openApp }) => {
    const milestone = { title: 'First swim', date: '2013-07-20', yearlyReminder: false };
    await owner.write(`/pets/${pet.id}/milestones/${randomUUID()}`, milestone);
    page = await openApp(owner);
    await openPet(page, 'Biscuit');
    await tab(page, 'Dates').click();
  });

  test('creates a milestone with a yearly reminder', async () => {
    await press(page, 'Add a date');
    await field(page, 'Title').fill('Came home');
    await pickMoment(page, 'Date', '2012-02-29');
    await page.getByRole('switch', { name: 'Remind me every year' }).click();
    await press(page, 'Save');

    const card = page.getByTestId('date-card').filter({ hasText: 'Came home' });
    await expect(card).toContainText(/February 29, 2012.*Every year/);
  });

  test('edits a milestone in place', async () => {
    await shown(page, 'First swim').click();
    await field(page, 'Title').fill('First trip to the sea');
    await press(page, 'Save');
    await expect.poll(fetchMilestones).toMatchObject([{ title: 'First trip to the sea' }]);
  });

  test('Undo restores a deleted milestone', async () => {
    await shown(page, 'First swim').click();
    await press(page, 'Delete date');
    await shown(page, 'Days that matter').waitFor();

    await press(page, 'Undo');

    await expect(shown(page, 'First swim')).toBeVisible();
  });
});
