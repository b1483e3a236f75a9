import { HAND_BACK_STATEMENT_TEXT } from '@/constants/report-text';
import type { Database } from '@/db/database';
import { getRecord } from '@/db/records';
import {
  type DraftAnglePhoto,
  type DraftPhoto,
  getReportDraft,
} from '@/db/repositories/report-draft-repository';
import { customers, vehicles } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { getDiagramBody } from '@/domain/diagram/diagram-body';
import { getPanelName } from '@/domain/diagram/panel-name';
import type { Checklist, ReportPhase } from '@/domain/report';
import type {
  CheckInContent,
  HandBackContent,
  SignedAnglePhoto,
  SignedPhoto,
} from '@/schemas/report-snapshot';
import { getCurrentWaiverText } from '@/services/tier/waiver';
import { getUtcOffsetMinutes } from '@/utils/format-signed-time';

import { getSignedVersion, readCheckInContent } from './signed-report';

// The review and the signature both read the draft through this file, so what is signed is what was shown.

type SigningField = 'version' | 'signedAt' | 'signer' | 'signature' | 'countedMonth';
export type UnsignedCheckIn = Omit<CheckInContent, SigningField>;
export type UnsignedHandBack = Omit<HandBackContent, SigningField>;

/** A report without its signatures: one under review, or a `SignedReport`. */
export interface ReportContent {
  checkIn: UnsignedCheckIn;
  handBack: UnsignedHandBack | null;
}

function copyPhoto({ id, sha256, width, height, takenAt }: DraftPhoto): SignedPhoto {
  return { id, sha256, width, height, takenAt };
}

function copyAnglePhoto(photo: DraftAnglePhoto): SignedAnglePhoto {
  return { ...copyPhoto(photo), angle: photo.angle };
}

/** The draft keeps a note after its answer is changed to no. The signer does not see that note. */
function copyChecklist(checklist: Checklist): Checklist {
  return {
    ...checklist,
    personalItemsNote: checklist.hasPersonalItems ? checklist.personalItemsNote : '',
    warningLightsNote: checklist.hasWarningLights ? checklist.warningLightsNote : '',
  };
}

export async function buildUnsignedCheckIn(database: Database, reportId: string): Promise<UnsignedCheckIn> {
  const draft = await getReportDraft(database, reportId);
  const job = await getRecord(database, jobs, draft.jobId);
  const { name, phone, email } = await getRecord(database, customers, job.customerId);
  const { year, make, model, color, plate, vin, size } = await getRecord(database, vehicles, job.vehicleId);
  const diagramBody = getDiagramBody(size);

  return {
    phase: 'checkIn',
    reportId,
    jobId: job.id,
    utcOffsetMinutes: getUtcOffsetMinutes(database.getNow()),
    customer: { name, phone, email, address: job.address },
    vehicle: { year, make, model, color, plate, vin, size },
    waiverText: await getCurrentWaiverText(database),
    checklist: copyChecklist(draft.checklist),
    diagramBody,
    marks: draft.marks.map(({ x, y, type, isInterior, note, closeupPhoto }, index) => ({
      number: index + 1,
      x,
      y,
      type,
      panelName: getPanelName(diagramBody, x, y),
      isInterior,
      note,
      closeup: closeupPhoto && copyPhoto(closeupPhoto),
    })),
    photos: draft.photos.in.map(copyAnglePhoto),
  };
}

export async function buildUnsignedHandBack(database: Database, reportId: string): Promise<UnsignedHandBack> {
  const { checkIn } = await getSignedVersion(database, { reportId });
  const draft = await getReportDraft(database, reportId);

  return {
    phase: 'handBack',
    reportId,
    jobId: checkIn.jobId,
    utcOffsetMinutes: getUtcOffsetMinutes(database.getNow()),
    checkInDigest: checkIn.id,
    statementText: HAND_BACK_STATEMENT_TEXT,
    photos: draft.photos.out.map(copyAnglePhoto),
  };
}

/** Returns what the signer of `phase` reviews. */
export async function getReviewContent(
  database: Database,
  reportId: string,
  phase: ReportPhase,
): Promise<ReportContent> {
  if (phase === 'checkIn') return { checkIn: await buildUnsignedCheckIn(database, reportId), handBack: null };

  const { checkIn } = await getSignedVersion(database, { reportId });
  return { checkIn: readCheckInContent(checkIn), handBack: await buildUnsignedHandBack(database, reportId) };
}
