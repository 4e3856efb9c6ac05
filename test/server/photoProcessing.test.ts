import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { drawPhoto, uploadPhoto } from '../support/photos';
import {
  createOrientedJpeg,
  createTransparentPng,
  EXIF_ORIENTATIONS,
  inspectJpeg,
  UPRIGHT_QUADRANTS,
  WHITE_QUADRANTS,
} from '../support/testImages';

const PRIVATE_TEXT = 'Sam Private';
const START_OF_SCAN_MARKER = Buffer.from('ffda', 'hex');

let backend, member;
beforeAll(async () => {
  backend = await startBackend();
  member = await backend.member();
});
afterAll(() => backend.stop());

async function uploadAndDownload(bytes, size = 'full') {
  const key = await uploadPhoto(member, bytes);
  return (await member.get(`/media/${key}?size=${size}`)).body;
}

describe.each(['full', 'thumb'])('size %s', (size) => {
  test.each(EXIF_ORIENTATIONS)('is upright for EXIF orientation %i', async (orientation) => {
    const jpeg = await uploadAndDownload(await createOrientedJpeg(orientation), size);
    expect(await inspectJpeg(jpeg)).toEqual({
      width: 60,
      height: 80,
      quadrants: UPRIGHT_QUADRANTS,
    });
    expect((await sharp(jpeg).metadata()).orientation).toBeUndefined();
  });

  test.each([
    ['an RGBA', createTransparentPng()],
    ['a palette', createTransparentPng().png({ palette: true })],
    ['an interlaced', createTransparentPng().png({ progressive: true })],
    ['a greyscale', createTransparentPng().toColourspace('b-w')],
    ['a 16-bit', createTransparentPng().toColourspace('rgb16')],
  ])('is white where %s PNG was transparent', async (_, png) => {
    const jpeg = await uploadAndDownload(await png.toBuffer(), size);
    expect((await inspectJpeg(jpeg)).quadrants).toEqual(WHITE_QUADRANTS);
  });

  test.each(['jpeg', 'png'])('has none of the metadata of an uploaded %s', async (format) => {
    const original = await sharp(await drawPhoto())
      .withExif({ IFD0: { Artist: PRIVATE_TEXT }, IFD3: { GPSLatitude: '51/1 30/1 3230/100' } })
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`)
      .withIccProfile('p3')
      .toFormat(format)
      .toBuffer();
    expect(original.includes(PRIVATE_TEXT)).toBe(true);
    const trailer = Buffer.from(PRIVATE_TEXT);

    const jpeg = await uploadAndDownload(Buffer.concat([original, trailer]), size);

    const { exif, xmp, icc, iptc } = await sharp(jpeg).metadata();
    expect({ exif, xmp, icc, iptc }).toEqual({});
    expect(jpeg.includes(PRIVATE_TEXT)).toBe(false);
  });
});

test.each([
  ['full', 2048, 1536],
  ['thumb', 640, 480],
])('size %s of a 4000 × 3000 upload is %i × %i', async (size, width, height) => {
  const jpeg = await uploadAndDownload(await drawPhoto({ width: 4000, height: 3000 }), size);
  expect(await inspectJpeg(jpeg)).toMatchObject({ width, height });
});

test('a CMYK JPEG is converted to sRGB', async () => {
  const original = await sharp(await drawPhoto())
    .toColourspace('cmyk')
    .toBuffer();
  const jpeg = await uploadAndDownload(original);
  expect((await sharp(jpeg).metadata()).space).toBe('srgb');
});

test('a JPEG with padding between its segments is decoded', async () => {
  const original = await drawPhoto();
  const scanOffset = original.indexOf(START_OF_SCAN_MARKER);
  const padding = Buffer.alloc(3);
  const jpeg = await uploadAndDownload(
    Buffer.concat([original.subarray(0, scanOffset), padding, original.subarray(scanOffset)]),
  );
  expect(await inspectJpeg(jpeg)).toMatchObject({ width: 64, height: 48 });
});

test('a PNG upload is served as image/jpeg', async () => {
  const key = await uploadPhoto(member, await createTransparentPng().toBuffer());
  const { headers } = await member.get(`/media/${key}`);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('a photo is served with Cache-Control: private', async () => {
  const { headers } = await member.get(`/media/${await uploadPhoto(member)}`);
  expect(headers.get('cache-control')).toMatch(/^private/);
});
