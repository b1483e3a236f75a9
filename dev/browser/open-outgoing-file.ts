import type { Files } from '@/platform/files';
import type { OutgoingFile } from '@/platform/sharing';

/** Shows a fake PDF's HTML in a new tab, and downloads any other file. */
export async function openOutgoingFile(
  files: Files,
  { uri, fileName, mimeType }: OutgoingFile,
): Promise<void> {
  const isPdf = mimeType === 'application/pdf';
  const bytes = new Uint8Array(await files.readBytes(uri));
  const link = document.createElement('a');

  link.href = URL.createObjectURL(new Blob([bytes], { type: isPdf ? 'text/html;charset=utf-8' : mimeType }));
  if (isPdf) link.target = '_blank';
  else link.download = fileName;
  link.click();
}
