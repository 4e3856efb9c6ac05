import { stringify } from 'csv-stringify/browser/esm/sync';

/** A spreadsheet that opens as UTF-8, and in which no text runs as a formula. */
export function toCsv(rows: unknown[][]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Spreadsheets also break on a lone line feed, and in much of Europe on a semicolon.
    quoted_match: /[\n\r\t;]/,
  });
}
