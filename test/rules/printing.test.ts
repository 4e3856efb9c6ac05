import { css, html, renderUserText } from '@sunpatch/rules/printing/html';
import { foldLines } from '@sunpatch/rules/printing/lines';
import { paginateSections, sumHeights } from '@sunpatch/rules/printing/pages';
import { getPaperSize } from '@sunpatch/rules/printing/paper';
import { array, assert, integer, property, record } from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('HTML templates', () => {
  test('html escapes an interpolated string', () => {
    expect(String(html`${`<b a="1">&'`}`)).toBe('&#60;b a=&#34;1&#34;&#62;&#38;&#39;');
  });

  test('html does not escape a nested template', () => {
    expect(String(html`<i>${[html`<br />`, '<']}</i>`)).toBe('<i><br />&#60;</i>');
  });

  test('html renders 0 and omits other falsy values', () => {
    expect(String(html`${[0, null, undefined, false]}`)).toBe('0');
  });

  test('a css value cannot close the style element', () => {
    expect(
      String(css`
        ${'</style>'}
      `).match(/<\/style>/g),
    ).toHaveLength(1);
  });

  test('renderUserText converts line breaks after escaping', () => {
    expect(String(renderUserText('<a>\r\nb'))).toBe('<bdi>&#60;a&#62;<br>b</bdi>');
  });
});

describe('foldLines', () => {
  test('removes blank lines', () => {
    expect(foldLines('a\n\n b', 2)).toBe('a\nb');
  });

  test('joins the lines of a text over the limit', () => {
    expect(foldLines('a\nb\nc', 2)).toBe('a / b / c');
  });
});

test.each([
  ['US', { width: 612, height: 792 }],
  ['GB', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
])('getPaperSize(%s) is %o', (region, expectedSize) => {
  expect(getPaperSize(region)).toEqual(expectedSize);
});

describe('paginateSections', () => {
  const PAGE_HEIGHT = 700;
  const arbitrarySections = array(
    record({
      headingHeight: integer({ min: 0, max: 60 }),
      rows: array(record({ height: integer({ min: 1, max: 800 }) })),
    }),
  );
  const getRows = (sections) => sections.flatMap(({ rows }) => rows);

  test('keeps every row in order', () => {
    assert(
      property(arbitrarySections, (sections) => {
        expect(getRows(paginateSections(sections, PAGE_HEIGHT).flat())).toEqual(getRows(sections));
      }),
      { seed: 9 },
    );
  });

  test('keeps every page of several rows within the page height', () => {
    assert(
      property(arbitrarySections, (sections) => {
        const pages = paginateSections(sections, PAGE_HEIGHT);
        for (const page of pages.filter((fragments) => getRows(fragments).length > 1)) {
          const headingsHeight = page.reduce((sum, { headingHeight }) => sum + headingHeight, 0);
          expect(headingsHeight + sumHeights(getRows(page))).toBeLessThanOrEqual(PAGE_HEIGHT);
        }
      }),
      { seed: 9 },
    );
  });

  test('marks the fragments after a section’s first page as continued', () => {
    const section = { headingHeight: 20, rows: [{ height: 400 }, { height: 400 }] };
    expect(paginateSections([section], PAGE_HEIGHT)).toMatchObject([
      [{ isContinued: false }],
      [{ isContinued: true }],
    ]);
  });
});
