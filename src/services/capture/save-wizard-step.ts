import type { Database } from '@/db/database';
import { updateRecord } from '@/db/records';
import { reports } from '@/db/schema/report-tables';
import type { WizardStep } from '@/domain/report';

import { editDraft } from './edit-draft';

/** Stores the step at which the check-in wizard resumes. */
export function saveWizardStep(database: Database, reportId: string, wizardStep: WizardStep): Promise<void> {
  return editDraft(database, { reportId, phase: 'checkIn' }, (transaction) =>
    updateRecord(transaction, reports, reportId, { wizardStep }),
  );
}
