/** `uri` is a data URI. `width` and `height` are in pixels. */
export type EmbeddedPhoto = { uri: string; width: number; height: number };

// Budgets are in data URI characters. Android's WebView rejects HTML over 20 MiB in base64, which is
// 15.7 million bytes. The remainder is for text and markup.
export const COVER_BUDGET = 700_000;
export const MEMORY_PHOTOS_BUDGET = 12_500_000;

const MAX_SIDE_PIXELS = 1_800;
const MIN_SIDE_PIXELS = 200;

// First estimate for a typical JPEG: its longest side squared, divided by its data URI length.
const SQUARED_SIDE_PER_CHARACTER = 7;

// Aims below the budget, because JPEG size falls more slowly than pixel count.
const RETRY_SCALE = 0.92;

/** Calls `encodePhoto` with a decreasing longest side until the data URI is within `budget`. */
export async function encodeWithinBudget(
  budget: number,
  encodePhoto: (longestSide: number) => Promise<EmbeddedPhoto>,
): Promise<EmbeddedPhoto> {
  let longestSide = Math.min(MAX_SIDE_PIXELS, Math.sqrt(budget * SQUARED_SIDE_PER_CHARACTER));
  let photo = await encodePhoto(Math.floor(longestSide));
  while (photo.uri.length > budget && longestSide > MIN_SIDE_PIXELS) {
    const scale = Math.sqrt(budget / photo.uri.length) * RETRY_SCALE;
    longestSide = Math.max(photo.width, photo.height) * scale;
    photo = await encodePhoto(Math.floor(longestSide));
  }
  return photo;
}
