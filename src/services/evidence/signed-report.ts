import type { Database } from '@/db/database';
import { listAddenda, listSnapshots } from '@/db/repositories/evidence-repository';
import type { Addendum, ReportSnapshot } from '@/db/schema/evidence-tables';
import { UserFacingError } from '@/domain/errors';
import { listReportVersions, type ReportVersion } from '@/domain/report-versions';
import type { Crypto } from '@/platform/crypto';
import {
  type CheckInContent,
  type HandBackContent,
  parseSnapshotContent,
  type SnapshotContent,
} from '@/schemas/report-snapshot';
import type { ServiceContext } from '@/services/service-context';

import { buildSnapshotFields } from './snapshot-validation';

export interface ReportReference {
  reportId: string;
  /** Selects the version that holds this snapshot, in place of the default version. */
  snapshotId?: string;
}

/** `code` is recomputed from the content, so altered content never shows the code that was signed. */
export type SignedPhase<Content = SnapshotContent> = Content & { code: string };

export interface SignedReport {
  reportId: string;
  versionId: string;
  /** Every signed version of the report, this one included. */
  versions: ReportVersion<ReportSnapshot>[];
  checkIn: SignedPhase<CheckInContent>;
  handBack: SignedPhase<HandBackContent> | null;
  addenda: Addendum[];
}

export class DamagedSnapshotError extends UserFacingError {
  constructor(snapshotId: string) {
    super(
      `snapshot ${snapshotId} failed validation`,
      'This report’s signed record is damaged. Use the PDF that was sent to the customer.',
    );
  }
}

/** Throws when the report has no signed check-in. */
export function selectVersion(
  snapshots: readonly ReportSnapshot[],
  { reportId, snapshotId }: ReportReference,
): ReportVersion<ReportSnapshot> {
  const versions = listReportVersions(snapshots);
  const version =
    versions.find(({ id, checkIn }) => id === snapshotId || checkIn.id === snapshotId) ?? versions[0];
  if (!version)
    throw new UserFacingError(
      `report ${reportId} has no check-in snapshot`,
      'The check-in hasn’t been signed yet.',
    );

  return version;
}

export async function getSignedVersion(
  database: Database,
  reference: ReportReference,
): Promise<ReportVersion<ReportSnapshot>> {
  return selectVersion(await listSnapshots(database, reference.reportId), reference);
}

export function readCheckInContent(snapshot: ReportSnapshot): CheckInContent {
  const content = parseSnapshotContent(snapshot.content);
  if (content?.phase !== 'checkIn') throw new DamagedSnapshotError(snapshot.id);

  return content;
}

function readHandBackContent(snapshot: ReportSnapshot): HandBackContent {
  const content = parseSnapshotContent(snapshot.content);
  if (content?.phase !== 'handBack') throw new DamagedSnapshotError(snapshot.id);

  return content;
}

async function addCode<Content extends SnapshotContent>(
  crypto: Crypto,
  content: Content,
): Promise<SignedPhase<Content>> {
  return { ...content, code: (await buildSnapshotFields(crypto, content)).code };
}

/** Reads a report from its snapshots and addenda alone; no draft, customer or vehicle row affects it. */
export async function getSignedReport(
  { database, platform }: ServiceContext,
  reference: ReportReference,
): Promise<SignedReport> {
  const { reportId } = reference;
  const snapshots = await listSnapshots(database, reportId);
  const { id, checkIn, handBack } = selectVersion(snapshots, reference);

  return {
    reportId,
    versionId: id,
    versions: listReportVersions(snapshots),
    checkIn: await addCode(platform.crypto, readCheckInContent(checkIn)),
    handBack: handBack && (await addCode(platform.crypto, readHandBackContent(handBack))),
    addenda: await listAddenda(database, reportId),
  };
}

export function listReportPhases({ checkIn, handBack }: SignedReport): SignedPhase[] {
  return handBack ? [checkIn, handBack] : [checkIn];
}
