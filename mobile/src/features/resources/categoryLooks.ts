export const CATEGORY_LOOKS = {
  care: { glyph: 'book-outline', tone: 'cream' },
  memorial: { glyph: 'leaf-outline', tone: 'remembered' },
} as const;
