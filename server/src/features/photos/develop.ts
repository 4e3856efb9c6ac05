import { LONGEST_PHOTO_SIDE, MOST_PHOTO_MEGAPIXELS } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import sharp from 'sharp';
import type { ResizeOptions } from 'sharp';

import type { PhotoFiles } from './files';

const MAX_THUMBNAIL_SIDE_PX = 640;
const SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'];

// Each upload is read once, so the cache would only hold memory.
sharp.cache(false);

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

// Judged before sharp sees the bytes, so that none of its other decoders ever runs on an upload.
function assertJpegOrPng(upload: Buffer): void {
  if (upload.length === 0) throw Refusal.ofField('file', 'That file is empty.');
  const opening = upload.toString('hex', 0, 8);
  if (SIGNATURES.some((signature) => opening.startsWith(signature))) return;
  const isHeic = /^ftyp(hei|hev|mif1|msf1)/.test(upload.toString('latin1', 4, 12));
  throw new Refusal(
    'unsupported_media',
    isHeic
      ? 'That photo is in the HEIC format. Please use a JPEG or PNG.'
      : 'That file isn’t a JPEG or PNG photo.',
  );
}

function refuseAsBroken(): never {
  throw Refusal.ofField('file', 'That photo is cut short or damaged. Please choose it again.');
}

/** An upload as two upright JPEGs with no metadata. What was transparent is white. */
export async function developPhoto(upload: Buffer): Promise<PhotoFiles> {
  assertJpegOrPng(upload);
  // Many cameras write harmless oddities, which sharp's default would refuse as warnings.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsBroken);
  if (width * height > MOST_PHOTO_MEGAPIXELS * 1_000_000) {
    throw new Refusal(
      'too_large',
      `That photo is over the limit of ${MOST_PHOTO_MEGAPIXELS} megapixels.`,
    );
  }
  const full = await image
    .autoOrient()
    .resize(within(LONGEST_PHOTO_SIDE))
    .flatten({ background: 'white' })
    .jpeg({ quality: 88 })
    .toBuffer()
    .catch(refuseAsBroken);
  return { full, thumb: await sharp(full).resize(within(MAX_THUMBNAIL_SIDE_PX)).jpeg().toBuffer() };
}
