import { ImageManipulator } from 'expo-image-manipulator';

import { dayTaken, shelvePhoto } from '@/features/photos/services/shelvePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SIGNATURES = { jpeg: '\xFF\xD8\xFF', heic: '\0\0\0\x18ftyp', png: '\x89PNG\r\n\x1a\n' };

/** Returns a fake manipulator context that passes each encoded image's format and size to `onSave`. */
function createFakeContext(originalSize, onSave) {
  let size = originalSize;
  const context = {
    release() {},
    resize(targetSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync({ format }) {
        onSave({ format, width: this.width, height: this.height });
        return { uri: 'file:///cache/resized' };
      },
    }),
  };
  return context;
}

/** Imports a file named pet.jpg, and returns the format and size of the last image encoded. */
async function importPhoto({ format = 'jpeg', width = 800, height = 600, bytesPerPixel = 1 }) {
  let output;
  ImageManipulator.manipulate.mockImplementation(() =>
    createFakeContext({ width, height }, (image) => (output = image)),
  );
  const photoStore = {
    readOpening: async () => Buffer.from(SIGNATURES[format], 'latin1'),
    keep: async () => ({ bytes: output.width * output.height * bytesPerPixel }),
  };
  await shelvePhoto(photoStore, 'key', 'file:///cache/pet.jpg');
  return output;
}

test('HEIC bytes named pet.jpg are re-encoded as JPEG', async () => {
  expect((await importPhoto({ format: 'heic' })).format).toBe('jpeg');
});

test('PNG bytes stay PNG, which preserves transparency', async () => {
  expect((await importPhoto({ format: 'png' })).format).toBe('png');
});

test.each([
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [16000, 2, 2048, 1],
])('%i × %i is encoded at %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  const output = await importPhoto({ width, height });
  expect(output).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test('a PNG that exceeds 10 MB at 2048 px is resized to 1536 px', async () => {
  const output = await importPhoto({ format: 'png', width: 3000, height: 3000, bytesPerPixel: 4 });
  expect(output).toMatchObject({ width: 1536, height: 1536 });
});

test.each([
  ['2019:07:04 23:59:10', '2019-07-04'],
  ['0000:00:00 00:00:00', null],
  ['2150:01:01 09:00:00', null],
  [undefined, null],
])('EXIF DateTimeOriginal %s is parsed as %s', (DateTimeOriginal, expectedDay) => {
  expect(dayTaken({ exif: { DateTimeOriginal } })).toBe(expectedDay);
});
