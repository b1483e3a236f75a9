import type { OutgoingFile } from '@/platform/sharing';
import { reserveOutgoingFile } from '@/services/files/outgoing-files';
import type { ServiceContext } from '@/services/service-context';

interface PrintRequest {
  /** Becomes the file name that the recipient sees. */
  title: string;
  /** From `renderPdfDocument`. */
  html: string;
}

/** Prints to a new file on every call, so that two documents with one title never share a file. */
export async function printPdf(
  { platform }: ServiceContext,
  { title, html }: PrintRequest,
): Promise<OutgoingFile> {
  const file = reserveOutgoingFile(platform, { title, extension: 'pdf', mimeType: 'application/pdf' });

  await platform.files.moveFile(await platform.printing.printToPdf(html), file.uri);
  return file;
}
