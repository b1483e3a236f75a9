import type { Database } from '@/db/database';
import { updateRecord } from '@/db/records';
import { reports } from '@/db/schema/report-tables';
import type { Checklist } from '@/domain/report';

import { editDraft } from './edit-draft';

/** Stores the given answers and leaves the others unchanged. */
export function saveChecklist(
  database: Database,
  reportId: string,
  answers: Partial<Checklist>,
): Promise<void> {
  return editDraft(database, { reportId, phase: 'checkIn' }, (transaction) =>
    updateRecord(transaction, reports, reportId, answers),
  );
}
