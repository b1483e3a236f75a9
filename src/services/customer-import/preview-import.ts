import type { DateOrder } from '@/domain/date-text';
import type { Files } from '@/platform/files';
import type { PickedFile } from '@/platform/pickers';
import { createTimeSlicer } from '@/services/files/time-slicer';
import type { ServiceContext } from '@/services/service-context';

import { type CustomerPartition, findDuplicates } from './find-duplicates';
import { createEncodingError, createFileSizeError, MAX_IMPORT_BYTES } from './import-errors';
import { type AmbiguousDate, parseCustomerCsvInSteps, type ParsedCustomerCsv } from './parse-customer-csv';
import type { SkippedRow } from './read-customer-row';

export interface ImportPreview extends CustomerPartition {
  fileName: string;
  skippedRows: SkippedRow[];
  ignoredColumns: string[];
}

interface PreviewCallbacks {
  /** Receives a whole percentage, each value at most once in a row. */
  onProgress(percent: number): void;
  /** A null result imports ambiguous dates as notes. */
  chooseDateOrder(date: AmbiguousDate): Promise<DateOrder | null>;
}

function assertFileSize(byteSize: number | null): void {
  if (byteSize !== null && byteSize > MAX_IMPORT_BYTES) throw createFileSizeError(byteSize);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw createEncodingError(error);
  }
}

async function readPickedText(files: Files, pickedFile: PickedFile): Promise<string> {
  assertFileSize(pickedFile.byteSize);
  const uri = await pickedFile.copyToCache();

  try {
    // Some providers report no size before the copy.
    assertFileSize(await files.getByteSize(uri));
    return decodeUtf8(await files.readBytes(uri));
  } finally {
    await files.deleteFile(uri);
  }
}

/** Reads `pickedFile` and reports what importing it would do. Writes nothing. */
export async function previewImport(
  { database, platform }: ServiceContext,
  pickedFile: PickedFile,
  { onProgress, chooseDateOrder }: PreviewCallbacks,
): Promise<ImportPreview> {
  onProgress(0);
  const text = await readPickedText(platform.files, pickedFile);
  const yieldIfDue = createTimeSlicer(platform.clock);

  async function parseText(dateOrder?: DateOrder): Promise<ParsedCustomerCsv> {
    const steps = parseCustomerCsvInSteps(text, dateOrder);
    let reportedPercent = 0;
    let step = steps.next();

    while (!step.done) {
      const percent = Math.floor(step.value * 100);
      if (percent !== reportedPercent) onProgress(percent);
      reportedPercent = percent;

      await yieldIfDue();
      step = steps.next();
    }

    return step.value;
  }

  const firstResult = await parseText();
  const chosenDateOrder = firstResult.ambiguousDate && (await chooseDateOrder(firstResult.ambiguousDate));
  const { customers, skippedRows, ignoredColumns } = chosenDateOrder
    ? await parseText(chosenDateOrder)
    : firstResult;

  return {
    fileName: pickedFile.name,
    skippedRows,
    ignoredColumns,
    ...(await findDuplicates(database, customers, yieldIfDue)),
  };
}
