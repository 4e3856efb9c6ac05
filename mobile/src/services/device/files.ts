import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

type Named = { name: string; mimeType: string };

type Fetched = {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
};

export type FileSharer = {
  shareText: (file: Named & { text: string }) => Promise<void>;
  /** Fetches straight to a file, since a download can be larger than the app's memory. */
  shareDownload: (file: Named & Fetched) => Promise<void>;
  /** Removes every file that was made for sharing. */
  erase: () => Promise<void>;
};

const sharingFolder = (): Directory => new Directory(Paths.cache, 'sharing');

/** Opens the share sheet on a file that `fill` writes. It stays, as the other app may read it later. */
export async function shareFile(
  { name, mimeType }: Named,
  fill: (file: File) => unknown,
): Promise<void> {
  sharingFolder().create({ idempotent: true });
  const file = new File(sharingFolder(), name);
  if (file.exists) file.delete();
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export const phoneFiles: FileSharer = {
  shareText: ({ text, ...named }) =>
    shareFile(named, (file) => {
      file.create();
      file.write(text);
    }),
  shareDownload: ({ url, headers, signal, onProgress, ...named }) =>
    shareFile(named, (file) =>
      File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }).catch((error: unknown) => {
        // Android keeps the part that arrived, which may be what filled the phone.
        if (file.exists) file.delete();
        throw error;
      }),
    ),
  async erase() {
    if (sharingFolder().exists) sharingFolder().delete();
  },
};
