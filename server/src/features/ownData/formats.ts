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

/** For people to read, so each score has a column and each pet is named. */
export async function* asCsv(
  pages: Pages,
  fields: string[],
  petNames: Map<unknown, string>,
): AsyncGenerator<string> {
  const heads = [
    ...(fields.includes('petId') ? ['pet'] : []),
    ...fields.flatMap((field) => (field === 'scores' ? SCORE_ITEMS : field)),
  ];
  const isId = (head: string): number => Number(/^id$|Id$/.test(head));
  heads.sort((first, second) => isId(first) - isId(second));

  yield toCsv([heads]);
  for await (const page of pages) {
    const rows = page.map((row) => {
      const cells: Fields = { ...row, ...(row.scores as Fields), pet: petNames.get(row.petId) };
      return heads.map((head) => toCell(cells[head]));
    });
    yield toCsv(rows).replace(/^\uFEFF/, '');
  }
}
