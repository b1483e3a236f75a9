import type { Database } from '@/db/database';
import { replaceJobLines } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import type { Line } from '@/domain/pricing';
import type { EditedLine } from '@/domain/service-selection';

function isEditableLine(line: Line): boolean {
  return line.kind !== 'credit';
}

/**
 * Saves the lines that the job and its invoice share. An edited line keeps its row ID.
 * Credit lines belong to refunds, so `lines` can neither change nor remove them.
 */
export function updateJobLines(
  database: Database,
  jobId: string,
  lines: readonly EditedLine[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const job = await getJobSummary(transaction, jobId);

    await replaceJobLines(transaction, jobId, job.lines.filter(isEditableLine), lines.filter(isEditableLine));
  });
}
