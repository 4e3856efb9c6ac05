const MOST_CODE_POINTS = 55;

/** A name that any phone or computer can save, in the member's own script. */
export function safeFileName(title: string, extension: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ');
  return `${[...words].slice(0, MOST_CODE_POINTS).join('').trim() || 'Sunpatch'}.${extension}`;
}
