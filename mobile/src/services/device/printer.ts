import { PAPER_MARGIN } from '@sunpatch/rules/printing/paper';
import type { Size } from '@sunpatch/rules/printing/paper';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { shareFile } from './files';

export type Printer = {
  /** The HTML sets its own margins with `@page`, and holds its images as data URIs. */
  sharePdf: (document: { name: string; html: string; paper: Size }) => Promise<void>;
};

const MARGINS = {
  top: PAPER_MARGIN,
  right: PAPER_MARGIN,
  bottom: PAPER_MARGIN,
  left: PAPER_MARGIN,
};

// iOS takes its margins as an option, and newer versions would take those of `@page` as well.
const NO_PAGE_MARGIN = '<style>@page { margin: 0 }</style>';

export const phonePrinter: Printer = {
  async sharePdf({ name, html, paper }) {
    const { uri } = await printToFileAsync({
      ...paper,
      ...(Platform.OS === 'ios'
        ? { html: html + NO_PAGE_MARGIN, margins: MARGINS }
        : // Android would otherwise print at the phone's own text size.
          { html, textZoom: 100 }),
    });
    await shareFile({ name, mimeType: 'application/pdf' }, (file) => new File(uri).move(file));
  },
};
