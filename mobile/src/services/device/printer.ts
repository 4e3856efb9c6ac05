import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { shareFile } from './files';

export type Printer = { sharePdf: (document: { name: string; html: string }) => Promise<void> };

export const phonePrinter: Printer = {
  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html });
    await shareFile({ name, mimeType: 'application/pdf' }, (file) => new File(uri).move(file));
  },
};
