import type { Database } from '@/db/database';
import { listSignedPhases } from '@/db/repositories/report-draft-repository';
import { UserFacingError } from '@/domain/errors';
import type { ReportPhase } from '@/domain/report';

/** Runs `work` in a transaction, or throws when `phase` of the report is not open for editing. */
export function editDraft<Result>(
  database: Database,
  { reportId, phase }: { reportId: string; phase: ReportPhase },
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const signedPhases = await listSignedPhases(transaction, reportId);

    if (signedPhases.includes(phase)) {
      throw new UserFacingError(
        `phase ${phase} of report ${reportId} is signed`,
        'This report is signed and can’t be changed. Add an addendum instead.',
      );
    }
    if (phase === 'handBack' && !signedPhases.includes('checkIn')) {
      throw new UserFacingError(
        `report ${reportId} has no signed check-in`,
        'The check-in has to be signed before the hand-back.',
      );
    }

    return work(transaction);
  });
}
