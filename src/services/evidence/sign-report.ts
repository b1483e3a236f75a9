import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Database } from '@/db/database';
import { getRecord, insertRecord } from '@/db/records';
import { listSnapshots } from '@/db/repositories/evidence-repository';
import { getSettings, updateSettings } from '@/db/repositories/settings-repository';
import { type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';
import { files } from '@/db/schema/file-tables';
import { UserFacingError } from '@/domain/errors';
import { getSignaturePath } from '@/domain/file-paths';
import { toLocalMonth } from '@/domain/local-date';
import { ANGLES, type ReportPhase, type Signer } from '@/domain/report';
import { SNAPSHOT_VERSION, type SnapshotContent } from '@/schemas/report-snapshot';
import { storeFiles } from '@/services/files/file-store';
import { recordSignedPhase } from '@/services/jobs/record-signed-phase';
import type { ServiceContext } from '@/services/service-context';

import { buildSnapshotFields } from './snapshot-validation';
import { buildUnsignedCheckIn, buildUnsignedHandBack } from './unsigned-report';

export interface SignReportInput {
  reportId: string;
  phase: ReportPhase;
  signer: Signer;
  /** A standalone SVG document in dark ink. */
  signatureSvg: string;
}

/** Rolls back a repeated signature, with its file. */
class AlreadySignedError extends Error {
  readonly snapshot: ReportSnapshot;

  constructor(snapshot: ReportSnapshot) {
    super(`phase ${snapshot.phase} of report ${snapshot.reportId} is already signed`);
    this.snapshot = snapshot;
  }
}

async function assertPhaseUnsigned(database: Database, { reportId, phase }: SignReportInput): Promise<void> {
  const snapshot = (await listSnapshots(database, reportId)).find((candidate) => candidate.phase === phase);

  if (snapshot) throw new AlreadySignedError(snapshot);
}

async function buildContent(
  database: Database,
  { reportId, phase, signer }: SignReportInput,
  signatureId: string,
): Promise<SnapshotContent> {
  const signedAt = database.getNow();
  const { sha256 } = await getRecord(database, files, signatureId);
  const unsignedContent =
    phase === 'checkIn'
      ? { ...(await buildUnsignedCheckIn(database, reportId)), countedMonth: toLocalMonth(signedAt) }
      : await buildUnsignedHandBack(database, reportId);

  if (unsignedContent.photos.length < ANGLES.length) {
    throw new UserFacingError(
      `phase ${phase} of report ${reportId} has ${unsignedContent.photos.length} of ${ANGLES.length} angle photos`,
      'Take all eight photos before signing.',
    );
  }

  return {
    ...unsignedContent,
    version: SNAPSHOT_VERSION,
    signedAt,
    signer,
    signature: { id: signatureId, sha256 },
  };
}

/** The next signature for an absent customer is prefilled with `ownerName`. */
async function fillBlankOwnerName(database: Database, ownerName: string): Promise<void> {
  if ((await getSettings(database)).ownerName === '') await updateSettings(database, { ownerName });
}

/**
 * Locks a phase: stores the signature, the snapshot and the job's new status, or none of them.
 * Signing a phase again returns its first snapshot. The allowance is checked before the signature is drawn, not here.
 */
export async function signReport(context: ServiceContext, input: SignReportInput): Promise<ReportSnapshot> {
  const signatureId = context.database.createId();
  const signatureFile = {
    id: signatureId,
    path: getSignaturePath(signatureId),
    bytes: utf8ToBytes(input.signatureSvg),
  };

  try {
    return await storeFiles(context, [signatureFile], async (transaction) => {
      await assertPhaseUnsigned(transaction, input);
      const content = await buildContent(transaction, input, signatureId);

      await recordSignedPhase(transaction, content.jobId, content.phase);
      if (input.signer.role === 'detailer') await fillBlankOwnerName(transaction, input.signer.name);

      return insertRecord(
        transaction,
        reportSnapshots,
        await buildSnapshotFields(context.platform.crypto, content),
      );
    });
  } catch (error) {
    if (error instanceof AlreadySignedError) return error.snapshot;
    throw error;
  }
}
