import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from '@/services/device/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments) => ({ uri: segments.join('/'), create: jest.fn() })),
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}`, delete: jest.fn() })),
    { downloadFileAsync: jest.fn() },
  ),
}));

const FILE_URI = 'file:///cache/sharing/Sunpatch.zip';
const request = {
  name: 'Sunpatch.zip',
  mimeType: 'application/zip',
  url: 'https://sunpatch.example/me/export',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

beforeEach(() => {
  jest.clearAllMocks();
  File.downloadFileAsync.mockResolvedValue(undefined);
});

test('shareDownload passes the URL, headers and abort signal to the native downloader', async () => {
  await phoneFiles.shareDownload(request);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({ uri: FILE_URI }),
    expect.objectContaining({ headers: request.headers, signal: request.signal }),
  );
});

test('shareDownload reports bytesWritten to onProgress', async () => {
  const onProgress = jest.fn();
  File.downloadFileAsync.mockImplementation(async (_url, _file, options) =>
    options.onProgress({ bytesWritten: 2_000, totalBytes: -1 }),
  );

  await phoneFiles.shareDownload({ ...request, onProgress });

  expect(onProgress).toHaveBeenCalledWith(2_000);
});

test('shareDownload opens the share sheet with the downloaded file', async () => {
  await phoneFiles.shareDownload(request);

  expect(shareAsync).toHaveBeenCalledWith(
    FILE_URI,
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('a failed download is deleted instead of shared', async () => {
  let partialFile;
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    partialFile = Object.assign(file, { exists: true });
    throw new Error('No space left on device');
  });

  await expect(phoneFiles.shareDownload(request)).rejects.toThrow('No space left on device');

  expect(partialFile.delete).toHaveBeenCalled();
  expect(shareAsync).not.toHaveBeenCalled();
});
