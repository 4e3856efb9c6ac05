import type { FileSharer } from '@/services/device/files';

function download(name: string, content: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(content),
    download: name,
  }).click();
}

/** A download stands in for the share sheet. */
export const browserFiles: FileSharer = {
  shareText: async ({ name, mimeType, text }) =>
    download(name, new Blob([text], { type: mimeType })),
  async shareDownload({ name, url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    download(name, await response.blob());
  },
  erase: async () => {},
};
