import { drawSampleImage } from '../../dev/samples/images';
import { capture, test } from '../support/gallery';
import { denyPhotoPermission, openPet, waitForPhotos } from '../support/petScreens';
import { choosePhotos } from '../support/photos';
import { button, dialog, field, goOffline, press, shown, tab } from '../support/screen';

async function captureWithPhotos(page, name) {
  await waitForPhotos(page);
  await capture(page, name);
}

test('pet detail and editor of a living pet', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await tab(page, 'Pets').click();
  await captureWithPhotos(page, 'pet-list');
  await openPet(page, 'Biscuit');
  await shown(page, 'He follows the sun').waitFor();
  await captureWithPhotos(page, 'pet-memories');
  await press(page, 'View the photo of November 18, 2025');
  await captureWithPhotos(page, 'pet-photo-viewer');
  await press(dialog(page), 'Close');
  await shown(page, 'September 3, 2025').evaluate((heading) => heading.scrollIntoView());
  await shown(page, 'October 26, 2024').waitFor();
  await captureWithPhotos(page, 'pet-memories-scrolled');
  await tab(page, 'Dates').click();
  await capture(page, 'pet-dates');
  await shown(page, 'The day Biscuit came home').click();
  await capture(page, 'pet-date-editor');
  await press(page, 'Back', 'Edit Biscuit');
  await captureWithPhotos(page, 'pet-edit');
  await shown(page, 'Vet’s phone numbers').click();
  await capture(page, 'pet-vet-numbers');
  await press(page, 'Back', 'Mark as passed away');
  await capture(page, 'pet-passing');
  await press(dialog(page), 'Close');
  await press(page, 'Delete Biscuit’s records');
  await capture(page, 'pet-delete');
});

test('memory editor during and after a failed upload', async ({ openApp, backend }) => {
  const member = await backend.member();
  await member.addPet({ name: 'Olive', species: 'Cat' });
  const page = await openApp(member);
  await openPet(page, 'Olive');
  await shown(page, 'No memories here yet').waitFor();
  await capture(page, 'pet-memories-empty');
  await tab(page, 'Dates').click();
  await capture(page, 'pet-dates-empty');
  await tab(page, 'Memories').click();
  await press(page, 'Add a memory');
  const scenes = ['garden', 'laundry', 'snow', 'evening'];
  const images = await Promise.all(scenes.map((scene) => drawSampleImage({ pet: 'olive', scene })));
  await choosePhotos(page, 'Add photos', images);
  await button(page, 'Remove photo 4').waitFor();
  await field(page, 'Words').fill('A year of sitting on things.');
  const interceptedRoute = new Promise((resolve) => page.route('**/media', resolve, { times: 1 }));
  await press(page, 'Save');
  const route = await interceptedRoute;
  await capture(page, 'pet-memory-uploading');
  await goOffline(page);
  await route.abort();
  await shown(page, "Couldn't upload photo").waitFor();
  await capture(page, 'pet-memory-upload-failed');
});

test('Today and pet detail of a remembered pet', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Biscuit, switch pet');
  await shown(dialog(page), 'Juniper').click();
  await shown(page, 'minute read').waitFor();
  await captureWithPhotos(page, 'pet-remembered-today');
  await press(page, 'Open Juniper’s tribute');
  await captureWithPhotos(page, 'pet-tribute');
  await tab(page, 'Dates').click();
  await capture(page, 'pet-remembered-dates');
  await tab(page, 'Memories').click();
  await shown(page, 'The laundry').waitFor();
  await captureWithPhotos(page, 'pet-remembered-memories');
  await shown(page, 'Care history').click();
  await capture(page, 'pet-care-history');
});

test('a remembered pet with a long name and no content', async ({ openApp, backend }) => {
  const member = await backend.member();
  const pet = await member.addPet({ name: 'Sir Reginald Fluffington the Third of Marlborough' });
  await member.write(`/pets/${pet.id}/passing`, { passedOn: '2024-03-02' });
  const page = await openApp(member);
  await press(page, `Open ${pet.name}’s tribute`, 'Would a prompt help?');
  await capture(page, 'pet-tribute-empty');
  await press(page, `Edit ${pet.name}`);
  await denyPhotoPermission(page);
  await press(page, 'Add a photo');
  await capture(page, 'pet-photo-permission-denied');
  await press(page, 'Undo “passed away”');
  await capture(page, 'pet-passing-undo');
});
