import sharp from 'sharp';

import type { Actor } from '../cast';
import { COATS, drawCurledPose, drawSittingPose } from './animals';
import { SCENES } from './scenes';
import type { Scene } from './scenes';

/** The `portrait` scene is a square crop of `garden`. */
export type SampleImage = { pet: keyof typeof COATS; scene: keyof typeof SCENES | 'portrait' };

const CURLED_POSE_SCENES = ['window', 'sunroom', 'evening', 'laundry'];

/** Renders an illustration of `pet` in `scene` as a PNG. */
export function drawSampleImage({ pet, scene }: SampleImage): Promise<Buffer> {
  const isPortrait = scene === 'portrait';
  const { background, foreground = '' }: Scene = SCENES[isPortrait ? 'garden' : scene];
  const drawPose = CURLED_POSE_SCENES.includes(scene) ? drawCurledPose : drawSittingPose;
  const sizeAttributes = isPortrait ? 'width="900" viewBox="380 220 440 440"' : 'width="1200"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" height="900" ${sizeAttributes}>
    ${background}<g transform="translate(600 770)">${drawPose(COATS[pet])}</g>${foreground}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Uploads `image` as `actor` and returns its key, which is deterministic so seeding is idempotent. */
export async function uploadSampleImage(actor: Actor, image: SampleImage): Promise<string> {
  const key = actor.idFor(`image ${image.pet} ${image.scene}`);
  const form = new FormData();
  form.append('id', key);
  form.append('file', new Blob([new Uint8Array(await drawSampleImage(image))]));
  await actor.call('POST', '/media', form);
  return key;
}
