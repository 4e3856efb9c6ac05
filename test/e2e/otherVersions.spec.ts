import { daysAgo } from '../support/callers';
import { addConflictingNotes } from '../support/conflicts';
import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { button, field, press, shown } from '../support/screen';

async function openConflict({ backend, openApp }, losingNote, winningNote) {
  const { member, pet } = await createPetOwner(backend);
  await addConflictingNotes(member, pet, daysAgo(0), [losingNote, winningNote]);
  const getAssessment = async () => (await member.get(`/pets/${pet.id}/assessments`)).body.items[0];
  return { page: await openApp(member), getAssessment };
}

test('Today shows the winning note beside the other version', async ({ backend, openApp }) => {
  const { page } = await openConflict({ backend, openApp }, 'Hid', 'Was sick');

  await expect(shown(page, /^(Was sick|Hid)$/)).toHaveText(['Was sick', 'Hid']);
});

test('a note written elsewhere while the form is open is kept', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend);
  await addAssessment(daysAgo(1), 8);
  const page = await openApp(member);
  await press(page, 'Log today', 'Start from last entry');
  await addAssessment(daysAgo(0), 5, { note: 'From the tablet' });

  await field(page, 'Note (optional)').fill('From the phone');
  await press(page, 'Save', 'Done');

  await expect(shown(page, /^From the (phone|tablet)$/)).toHaveCount(2);
});

test('Use this version swaps the two notes', async ({ backend, openApp }) => {
  const { page, getAssessment } = await openConflict({ backend, openApp }, 'Hid', 'Was sick');

  await press(page, 'Use this version');

  await expect
    .poll(getAssessment)
    .toMatchObject({ note: 'Hid', otherVersions: [{ text: 'Was sick' }] });
});

test('Keep both appends the other version to the note', async ({ backend, openApp }) => {
  const { page, getAssessment } = await openConflict({ backend, openApp }, 'Hid', 'Was sick');

  await press(page, 'Keep both');

  await expect.poll(getAssessment).toMatchObject({ note: 'Was sick\nHid', otherVersions: [] });
});

test('Keep both is hidden if the merged note exceeds the limit', async ({ backend, openApp }) => {
  const { page } = await openConflict({ backend, openApp }, 'a'.repeat(250), 'b'.repeat(250));
  await button(page, 'Use this version').waitFor();

  await expect(button(page, 'Keep both')).toHaveCount(0);
});
