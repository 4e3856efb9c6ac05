import { scoreTableCsv } from '@sunpatch/rules/reports/scoreTable';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';

import { buildAssessment } from '../support/scoredDays';

const LABELS = {
  columns: { day: 'Date', pet: 'Pet', total: 'Total', status: 'Status', note: 'Note' },
  item: (item) => item,
  status: (status) => status,
};

function buildCsv({ petName = 'Zoë', note = null }) {
  return scoreTableCsv(petName, [{ ...buildAssessment('2026-01-15', 7), note }], LABELS);
}

function parseRow(csv) {
  return parse(csv, { bom: true, columns: true })[0];
}

test('the CSV has exactly one byte-order mark, at index 0', () => {
  expect(buildCsv({ note: '食欲なし 🐾' }).lastIndexOf('\uFEFF')).toBe(0);
});

test.each(['食欲なし 🐾', 'Ate, then "sulked"; slept\nall day', '<b>sore</b>'])(
  'the note %j round-trips in one cell',
  (note) => {
    expect(parseRow(buildCsv({ note })).Note).toBe(note);
  },
);

test.each(['- skipped dinner', '=same as Monday', '=two\nlines'])(
  'the formula-like note %j is escaped as text',
  (note) => {
    expect(parseRow(buildCsv({ note })).Note).toBe(`'${note}`);
  },
);

test('a formula-like pet name is escaped as text', () => {
  expect(parseRow(buildCsv({ petName: '@home' })).Pet).toBe("'@home");
});

test('scores and the total are unquoted numbers', () => {
  expect(buildCsv({})).toContain('2026-01-15,Zoë,7,7,7,7,7,7,7,49,monitor,');
});
