import { extractText, getDocumentProxy } from 'unpdf';

import { press } from './screen';

export const PRINT_FRAME_SELECTOR = '#printed-document';

/** The file name and HTML of the app's latest print job. */
export function readPrintJob(page) {
  return page
    .locator(PRINT_FRAME_SELECTOR)
    .evaluate(({ title, srcdoc }) => ({ fileName: title, html: srcdoc }));
}

/** Prints with Chromium, the engine that Android uses. `plannedPageCount` is the app's own count. */
export async function printHtml(browserContext, html) {
  const page = await browserContext.newPage();
  await page.setContent(html);
  const bytes = await page.pdf({ preferCSSPageSize: true });
  const counts = await page.evaluate(() => ({
    plannedPageCount: document.querySelectorAll('article').length,
    imageCount: [...document.images].filter(({ naturalWidth }) => naturalWidth > 0).length,
  }));
  await page.close();
  return { bytes, ...counts };
}

/** Presses `buttonName` and prints the resulting job. Whitespace in the text is collapsed. */
export async function exportPdf(page, buttonName = 'Share as a PDF') {
  await press(page, buttonName);
  const job = await readPrintJob(page);
  const output = await printHtml(page.context(), job.html);
  const parsedPdf = await getDocumentProxy(new Uint8Array(output.bytes));
  const [, , width, height] = (await parsedPdf.getPage(1)).view.map(Math.round);
  const pageTexts = (await extractText(parsedPdf)).text.map((text) =>
    text.normalize('NFKC').replace(/\s+/g, ' '),
  );
  return { ...job, ...output, paperSize: { width, height }, pageTexts, text: pageTexts.join(' ') };
}
