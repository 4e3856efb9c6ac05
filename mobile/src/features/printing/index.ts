export { FONT_SIZE, FOOTER_HEIGHT, HEADING_HEIGHT, LINE_HEIGHT, PRINT_COLORS } from './constants';
export { renderDocumentHeader, renderHeading, renderInlineList } from './headings';
export { usePdfExport } from './hooks/usePdfExport';
export { getMarkup, renderNumberedPages } from './pages';
export type { Block, PdfDocument, PrintContext, Section } from './types';
