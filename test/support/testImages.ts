import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const RGB_BY_NAME = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
const CHANNEL_TOLERANCE = 40;

/** Quadrants are always listed as top left, top right, bottom left, bottom right. */
export const UPRIGHT_QUADRANTS = ['red', 'green', 'blue', 'yellow'];
export const WHITE_QUADRANTS = ['white', 'white', 'white', 'white'];

// The pixels that a camera stores for `UPRIGHT_QUADRANTS`, by EXIF orientation.
const STORED_QUADRANTS = {
  1: ['red', 'green', 'blue', 'yellow'],
  2: ['green', 'red', 'yellow', 'blue'],
  3: ['yellow', 'blue', 'green', 'red'],
  4: ['blue', 'yellow', 'red', 'green'],
  5: ['red', 'blue', 'green', 'yellow'],
  6: ['green', 'yellow', 'red', 'blue'],
  7: ['yellow', 'green', 'blue', 'red'],
  8: ['blue', 'red', 'yellow', 'green'],
};

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Returns a JPEG that is 60 × 80 px with `UPRIGHT_QUADRANTS` once `orientation` is applied. */
export function createOrientedJpeg(orientation) {
  const pixels = STORED_QUADRANTS[orientation].flatMap((name) => RGB_BY_NAME[name]);
  const [width, height] = orientation < 5 ? [60, 80] : [80, 60];
  return sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
    .resize({ width, height, fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

function findColourName(rgb) {
  return Object.keys(RGB_BY_NAME).find((name) =>
    RGB_BY_NAME[name].every((value, channel) => Math.abs(rgb[channel] - value) < CHANNEL_TOLERANCE),
  );
}

/** Returns a JPEG's size and the colour at each quadrant's centre, ignoring EXIF orientation. */
export async function inspectJpeg(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).toColourspace('srgb').raw().toBuffer();
  const quadrants = [];
  for (const y of [0.25, 0.75]) {
    for (const x of [0.25, 0.75]) {
      const offset = 3 * (Math.floor(width * x) + width * Math.floor(height * y));
      quadrants.push(findColourName(pixels.subarray(offset, offset + 3)));
    }
  }
  return { width, height, quadrants };
}

/** Returns a sharp pipeline for a PNG of fully transparent black pixels. */
export function createTransparentPng() {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  return sharp({ create: { width: 40, height: 40, channels: 4, background } }).png();
}

/** Returns a sharp pipeline of random, incompressible pixels. */
export function createNoiseImage(width, height) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}
