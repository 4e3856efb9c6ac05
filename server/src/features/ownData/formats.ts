import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { toCsv } from '@sunpatch/rules/csv';
import type { Fields } from '@sunpatch/rules/sync/records';

type Pages = AsyncIterable<Fields[]>;

export const READ_ME = `Your Sunpatch data

csv     Opens in a spreadsheet. There is a file for each kind of record that you have.
json    The same records, for another program to read.
photos  Each is named by its key, which its pet, memory, tribute or post also holds.

Days are written year-month-day. Times that end in Z are in UTC.

For a pet that you own, this holds every entry, whoever made it. For a pet that you help
with, it holds the entries that you made. Messages are those that you sent.
`;

export async function* asJson(pages: Pages): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    yield separator + page.map((row) => `\n${JSON.stringify(row)}`).join();
    separator = ',';
  }
  yield '\n]\n';
}

function toCell(value: unknown): unknown {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const isPlainList = Array.isArray(value) && value.every((item) => typeof item === 'string');
  return isPlainList ? value.join(', ') : value;
}

/** Formats rows for a spreadsheet: each score has its own column, and `pet` holds the pet's name. */
export async function* formatCsv(
  pages: Pages,
  fields: string[],
  petNames: Map<unknown, string>,
): AsyncGenerator<string> {
  const columns = [
    ...(fields.includes('petId') ? ['pet'] : []),
    ...fields.flatMap((field) => (field === 'scores' ? SCORE_ITEMS : field)),
  ];
  const isId = (column: string): number => Number(/^id$|Id$/.test(column));
  columns.sort((first, second) => isId(first) - isId(second));

  function getValue(row: Fields, column: string): unknown {
    if (column === 'pet') return petNames.get(row.petId);
    return column in row ? row[column] : (row.scores as Fields)[column];
  }

  yield toCsv([columns]);
  for await (const page of pages) {
    const rows = page.map((row) => columns.map((column) => toCell(getValue(row, column))));
    yield toCsv(rows).replace(/^\uFEFF/, '');
  }
}
