import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';

import type { PhotoShelf } from '@/services/device/photoShelf';

/** JPEG would turn transparency black, so only what cameras make (JPEG and HEIF) is saved as one. */
export async function formatFor(shelf: PhotoShelf, uri: string): Promise<SaveFormat> {
  const opening = String.fromCharCode(...(await shelf.readOpening(uri, 8)));
  const isFromCamera = opening.startsWith('\xFF\xD8') || opening.endsWith('ftyp');
  return isFromCamera ? SaveFormat.JPEG : SaveFormat.PNG;
}

/** Saves a picture afresh, upright, and shrunk if a side is longer than `longestSide`. */
export async function redraw(
  uri: string,
  longestSide: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be zero, or those of the photo before it is turned.
  let image = await context.renderAsync();
  try {
    const scale = longestSide / Math.max(image.width, image.height);
    if (scale < 1) {
      const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
      const whole = image;
      const size = { width: scaled(whole.width), height: scaled(whole.height) };
      image = await context.resize(size).renderAsync();
      whole.release();
    }
    return await image.saveAsync(options);
  } finally {
    image.release();
    context.release();
  }
}
