export const MOST_PHOTO_MEGABYTES = 10;
export const MOST_PHOTO_BYTES = MOST_PHOTO_MEGABYTES * 1024 ** 2;
export const MOST_PHOTO_MEGAPIXELS = 50;
export const MOST_MEMBER_GIGABYTES = 2;

/** In pixels. */
export const LONGEST_PHOTO_SIDE = 2048;

export const PHOTO_SIZES = ['full', 'thumb'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The field that holds a photo's key, in each kind of synced record that has one. */
export const PHOTO_FIELDS = { pet: 'photoKey', memory: 'photoKey', tribute: 'coverKey' } as const;

export type PicturedKind = keyof typeof PHOTO_FIELDS;
