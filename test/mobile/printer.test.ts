import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { shareFile } from '@/services/device/files';
import { phonePrinter } from '@/services/device/printer';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('@/services/device/files', () => ({ shareFile: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(sourceUri) {
    return { move: (destination) => mockMoveFile(sourceUri, destination) };
  },
}));

const PRINTED_URI = 'file:///cache/Print/generated.pdf';
const PAPER = { width: 595, height: 842 };
const PLATFORM_OPTIONS = {
  ios: {
    html: '<p>Biscuit</p><style>@page { margin: 0 }</style>',
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  },
  android: { html: '<p>Biscuit</p>', textZoom: 100 },
};

beforeEach(async () => {
  printToFileAsync.mockResolvedValue({ uri: PRINTED_URI });
  shareFile.mockImplementation(async (_, writeFile) => writeFile('shared file'));
  await phonePrinter.sharePdf({ name: 'Zoë.pdf', html: '<p>Biscuit</p>', paper: PAPER });
});

test('sharePdf passes the paper size and the platform’s options to expo-print', () => {
  expect(printToFileAsync).toHaveBeenLastCalledWith({ ...PAPER, ...PLATFORM_OPTIONS[Platform.OS] });
});

test('sharePdf shares the file with the given name and the PDF MIME type', () => {
  expect(shareFile.mock.lastCall[0]).toEqual({ name: 'Zoë.pdf', mimeType: 'application/pdf' });
});

test('sharePdf moves the output out of expo-print’s cache directory', () => {
  expect(mockMoveFile).toHaveBeenLastCalledWith(PRINTED_URI, 'shared file');
});
