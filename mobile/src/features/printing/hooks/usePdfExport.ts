import { getContentSize, getPaperSize } from '@sunpatch/rules/printing/paper';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useDevice } from '@/services/device/DeviceServices';
import { safeFileName } from '@/utils/fileName';

import { renderHtmlDocument } from '../document';
import type { PdfDocument, PrintContext } from '../types';

type ExportPdf = (buildDocument: (context: PrintContext) => PdfDocument) => Promise<void>;

/** Builds a document for the paper size of the device's region, and shares it as a PDF. */
export function usePdfExport(): ExportPdf {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { printer } = useDevice();

  return async (buildDocument) => {
    const paper = getPaperSize(formats.region);
    const pdfDocument = buildDocument({ t, formats, today, contentSize: getContentSize(paper) });
    await printer.sharePdf({
      name: safeFileName(pdfDocument.title, 'pdf'),
      html: renderHtmlDocument(pdfDocument, paper),
      paper,
    });
  };
}
