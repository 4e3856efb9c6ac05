import { tab } from './screen';

export async function openPet(page, name) {
  await tab(page, 'Pets').click();
  await page.getByRole('button', { name: new RegExp(`^${name} .*(Living|Remembered)`) }).click();
  await tab(page, 'Memories').waitFor();
}

/** Waits until at least one photo is in the viewport and all of those have loaded. */
export function waitForPhotos(page) {
  return page.waitForFunction(() => {
    const photos = [...document.querySelectorAll('[data-expoimage]')].filter(
      (photo) => photo.checkVisibility() && photo.getBoundingClientRect().top < innerHeight,
    );
    return photos.length > 0 && photos.every((photo) => photo.querySelector('img')?.naturalWidth);
  });
}

/** Makes the browser's photo library stand-in report a denied permission. */
export function denyPhotoPermission(page) {
  return page.evaluate(() => localStorage.setItem('sunpatch-dev/photo-access', 'refused'));
}
