import { pullRecords } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { denyPhotoPermission, openPet } from '../support/petScreens';
import { choosePhotos, drawPhoto } from '../support/photos';
import { button, field, press, shown } from '../support/screen';
import {
  createOrientedJpeg,
  createTransparentPng,
  EXIF_ORIENTATIONS,
  inspectJpeg,
  UPRIGHT_QUADRANTS,
  WHITE_QUADRANTS,
} from '../support/testImages';

const UPLOAD_ERROR = "Couldn't upload photo – try again";
const DEFAULT_PHOTO_SIZE = { width: 64, height: 48 };

let member, page;
test.beforeEach(async ({ openApp, backend }) => {
  member = await backend.member();
  await member.addPet();
  page = await openApp(member);
  await openPet(page, 'Biscuit');
});

/** Downloads and inspects the photo of each record of `kind` on the server. */
async function inspectServerPhotos(kind = 'memory') {
  const photos = [];
  for (const { photoKey } of await pullRecords(member, kind)) {
    if (photoKey) photos.push(await inspectJpeg((await member.get(`/media/${photoKey}`)).body));
  }
  return photos;
}

async function savePhotoMemories(files) {
  await press(page, 'Add a memory');
  await choosePhotos(page, 'Add photos', files);
  await button(page, `Remove photo ${files.length}`).waitFor();
  await press(page, 'Save');
}

test('a photo chosen in the pet editor is attached to the pet', async () => {
  await press(page, 'Edit Biscuit');
  await choosePhotos(page, 'Add a photo', [await drawPhoto()]);
  await button(page, 'Change photo').waitFor();
  await press(page, 'Save');
  await expect.poll(() => inspectServerPhotos('pet')).toMatchObject([DEFAULT_PHOTO_SIZE]);
});

test('a photo is resized to 2048 px before upload', async () => {
  await press(page, 'Add a memory');
  await choosePhotos(page, 'Add photos', [await drawPhoto({ width: 600, height: 2400 })]);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalHeight', 2048);
});

test('a progress bar is shown while an upload is in flight', async () => {
  const interceptedRoute = new Promise((resolve) => page.route('**/media', resolve));
  await savePhotoMemories([await drawPhoto()]);
  await interceptedRoute;
  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
});

test('photos in all eight EXIF orientations are stored upright', async () => {
  await savePhotoMemories(await Promise.all(EXIF_ORIENTATIONS.map(createOrientedJpeg)));
  const expected = { width: 60, height: 80, quadrants: UPRIGHT_QUADRANTS };
  await expect.poll(inspectServerPhotos).toEqual(Array(8).fill(expected));
});

test('a transparent PNG named .jpg is stored with a white background', async () => {
  await savePhotoMemories([await createTransparentPng().toBuffer()]);
  await expect.poll(inspectServerPhotos).toMatchObject([{ quadrants: WHITE_QUADRANTS }]);
});

test('a failed upload is retried three times before the error is shown', async () => {
  let attemptCount = 0;
  await page.route('**/media', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await savePhotoMemories([await drawPhoto()]);
  await expect(shown(page, UPLOAD_ERROR)).toBeVisible();
  expect(attemptCount).toBe(4);
});

test('the draft of a failed upload can be saved after a restart', async () => {
  await page.route('**/media', (route) => route.abort());
  await savePhotoMemories([await drawPhoto()]);
  await shown(page, UPLOAD_ERROR).waitFor();
  await page.unroute('**/media');

  await page.reload();
  await openPet(page, 'Biscuit');
  await press(page, 'Add a memory', 'Save');

  await expect.poll(inspectServerPhotos).toMatchObject([DEFAULT_PHOTO_SIZE]);
});

test('a photo that expired before its memory synced is re-uploaded from the local copy', async ({
  backend,
}) => {
  await page.route('**/memories/*', (route) => route.abort());
  await savePhotoMemories([await drawPhoto()]);
  await shown(page, 'Pending').waitFor();
  await backend.sql('delete from media where uploader_id = $1', [member.id]);

  await page.reload();
  await page.unroute('**/memories/*');

  await expect.poll(inspectServerPhotos).toMatchObject([DEFAULT_PHOTO_SIZE]);
});

test('a denied permission shows a Settings link without resetting the form', async () => {
  await denyPhotoPermission(page);
  await press(page, 'Add a memory');
  await field(page, 'Words').fill('At the gate');
  await press(page, 'Add photos');
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expect(field(page, 'Words')).toHaveValue('At the gate');
});

test('an undecodable file in a selection is skipped with an error message', async () => {
  await press(page, 'Add a memory');
  await choosePhotos(page, 'Add photos', [Buffer.from('Dear vet'), await drawPhoto()]);
  await expect(shown(page, 'That file is damaged, or isn’t a photo.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toHaveCount(1);
});
