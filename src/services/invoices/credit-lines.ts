import type { Database } from '@/db/database';
import { deleteRecord, upsertRecord } from '@/db/records';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { jobLines } from '@/db/schema/job-tables';

interface Credit {
  id: string;
  label: string;
  /** The positive amount to deduct. 0 removes the line. */
  creditCents: number;
}

export async function saveCreditLine(
  database: Database,
  job: JobSummary,
  { id, label, creditCents }: Credit,
): Promise<void> {
  const existingLine = job.lines.find((line) => line.id === id);

  if (creditCents === 0) {
    if (existingLine) await deleteRecord(database, jobLines, id);
    return;
  }

  await upsertRecord(database, jobLines, {
    id,
    jobId: job.id,
    kind: 'credit',
    label,
    cents: -creditCents,
    catalogItemId: null,
    position: existingLine?.position ?? job.lines.length,
  });
}
