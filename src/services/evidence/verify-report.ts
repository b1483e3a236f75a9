import { REPORT_PHASE_LABELS } from '@/constants/report-text';
import { listSnapshots } from '@/db/repositories/evidence-repository';
import type { ReportSnapshot } from '@/db/schema/evidence-tables';
import type { PlatformServices } from '@/platform/platform';
import { computeSha256Hex } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { type ReportReference, selectVersion } from './signed-report';
import { isSnapshotValid, listSnapshotFiles, type SnapshotFile } from './snapshot-validation';

export type FailureReason = 'missing' | 'altered';

export interface VerificationFailure {
  /** Null when the failure concerns a snapshot rather than one of its files. */
  fileId: string | null;
  /** Names the photo, signature or record for the user. */
  label: string;
  reason: FailureReason;
}

export const FAILURE_LABELS: Record<FailureReason, string> = { missing: 'Missing', altered: 'Altered' };

async function checkFile(
  { files, crypto }: PlatformServices,
  file: SnapshotFile,
): Promise<FailureReason | null> {
  const uri = files.getDocumentUri(file.path);
  if ((await files.getByteSize(uri)) === null) return 'missing';

  const actualSha256 = await computeSha256Hex(crypto, await files.readBytes(uri));
  return actualSha256 === file.sha256 ? null : 'altered';
}

async function verifySnapshot(
  platform: PlatformServices,
  snapshot: ReportSnapshot,
): Promise<VerificationFailure[]> {
  if (!(await isSnapshotValid(platform.crypto, snapshot))) {
    return [{ fileId: null, label: `${REPORT_PHASE_LABELS[snapshot.phase]} record`, reason: 'altered' }];
  }

  const failures: VerificationFailure[] = [];
  // Sequential, so that one photo is in memory at a time.
  for (const file of listSnapshotFiles(snapshot)) {
    const reason = await checkFile(platform, file);
    if (reason) failures.push({ fileId: file.id, label: file.label, reason });
  }

  return failures;
}

/** Hashes the stored snapshots and files again. An empty result means that the report is unchanged. */
export async function verifyReport(
  { database, platform }: ServiceContext,
  reference: ReportReference,
): Promise<VerificationFailure[]> {
  const snapshots = await listSnapshots(database, reference.reportId);
  const { checkIn, handBack } = selectVersion(snapshots, reference);

  const failures = await verifySnapshot(platform, checkIn);
  if (handBack) failures.push(...(await verifySnapshot(platform, handBack)));

  // A check-in that was rewritten together with its digest is valid alone, but its hand-back no longer chains to it.
  const snapshotIds = snapshots.map((snapshot) => snapshot.id);
  const hasBrokenChain = snapshots.some(
    ({ checkInDigest }) => checkInDigest && !snapshotIds.includes(checkInDigest),
  );
  if (hasBrokenChain) failures.push({ fileId: null, label: 'Original check-in record', reason: 'missing' });

  return failures;
}

export function findFailureReason(
  failures: readonly VerificationFailure[],
  fileId: string,
): FailureReason | null {
  return failures.find((failure) => failure.fileId === fileId)?.reason ?? null;
}

/** `Check-in photo (Left side) is missing` */
export function describeFailure({ label, reason }: VerificationFailure): string {
  return `${label} ${reason === 'missing' ? 'is missing' : 'was altered'}`;
}
