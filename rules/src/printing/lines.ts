// A phone prints with no chance to measure, so these widths, in ems, err on the wide side.
function widthOf(character: string): number {
  const code = character.codePointAt(0)!;
  if (" fijlrtI.,:;!'’()·".includes(character)) return 0.36;
  if ('mwMW@%—'.includes(character)) return 0.98;
  if (code < 0x80) return character >= 'A' && character <= 'Z' ? 0.78 : 0.62;
  if (code < 0x900) return 0.8;
  return code < 0x2000 || (code >= 0x3000 && code <= 0xffff) ? 1.05 : 1.3;
}

function countWrapped(paragraph: string, room: number): number {
  let [lines, used] = [1, 0];
  for (const word of paragraph.split(/[ \t]+/)) {
    const widths = Array.from(word, widthOf);
    if (used > 0 && widths.reduce((sum, width) => sum + width, used) > room) {
      [lines, used] = [lines + 1, 0];
    }
    for (const width of widths) {
      if (used + width > room) [lines, used] = [lines + 1, 0];
      used += width;
    }
    used += widthOf(' ');
  }
  return lines;
}

/** The most lines that a text is likely to take in a column. Both sizes are in points. */
export function countLines(text: string, fontSize: number, columnWidth: number): number {
  return text
    .split(/\r\n?|\n/)
    .reduce((sum, paragraph) => sum + countWrapped(paragraph, columnWidth / fontSize), 0);
}

/** Runs a text together if it has more lines than `most`, so that it can't outgrow a page. */
export function foldLines(text: string, most: number): string {
  const lines = text.split(/\s*[\r\n]\s*/);
  return lines.join(lines.length > most ? ' / ' : '\n');
}
