import type { Database } from '@/db/database';
import { insertRecord } from '@/db/records';
import { addenda, type Addendum } from '@/db/schema/evidence-tables';
import { addendumFormSchema } from '@/schemas/report-forms';

import { getSignedVersion } from './signed-report';

/** Adds a dated note to a signed report. It cannot be edited or removed, and it does not change the codes. */
export function addAddendum(database: Database, reportId: string, text: string): Promise<Addendum> {
  return database.runTransaction(async (transaction) => {
    const { checkIn } = await getSignedVersion(transaction, { reportId });

    return insertRecord(transaction, addenda, {
      ...addendumFormSchema.parse({ text }),
      reportId: checkIn.reportId,
      createdAt: transaction.getNow(),
    });
  });
}
