import type { Printer } from '@/services/device/printer';

const FRAME_ID = 'printed-document';

/** The browser's print dialog, on a hidden frame, stands in for making and sharing a PDF. */
export const browserPrinter: Printer = {
  async sharePdf({ name, html }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      title: name,
      srcdoc: html,
      hidden: true,
    });
    await new Promise((resolve) => document.body.append(Object.assign(frame, { onload: resolve })));
    frame.contentWindow?.print();
  },
};
