import { getRecord, insertRecords } from '@/db/records';
import { insertReport } from '@/db/repositories/report-draft-repository';
import { jobs } from '@/db/schema/job-tables';
import { damageMarks, type Photo, photos } from '@/db/schema/report-tables';
import { getPhotoPath, getThumbnailPath } from '@/domain/file-paths';
import { type AnglePhase, ANGLES, type Checklist, getThumbnailFileId } from '@/domain/report';
import { saveChecklist } from '@/services/capture/save-checklist';
import { addAddendum } from '@/services/evidence/add-addendum';
import { signReport } from '@/services/evidence/sign-report';
import { storeFiles } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { getDemoId } from './demo-ids';
import { backdateDatabase } from './demo-order';
import { AFTER_ASSET_IDS, BEFORE_ASSET_IDS, CLOSEUP_ASSET_IDS, readAssetBytes } from './demo-photos';
import { getDemoSignatureSvg } from './demo-signatures';

type DemoPhoto = Pick<Photo, 'id' | 'phase' | 'angle'> & { assetId: number };

const MINUTE_MS = 60_000;
const PHOTO_INTERVAL_MS = 20_000;
const PHOTO_SIZE = { width: 840, height: 1120 };

const MARKS = [
  { x: 0.17, y: 0.38, type: 'scratch', note: 'About 3 inches, below the handle', closeup: 'door' },
  { x: 0.54, y: 0.14, type: 'chip', note: 'Two small chips', closeup: 'hood' },
  { x: 0.9, y: 0.76, type: 'curbRash', note: 'Outer lip', closeup: 'wheel' },
] as const;

function backdateContext({ database, platform }: ServiceContext, timestamp: number): ServiceContext {
  return { platform, database: backdateDatabase(database, timestamp) };
}

/** Faster than `savePhoto`: one transaction, and no resizing, because the assets are small enough for thumbnails. */
async function insertPhotos(
  context: ServiceContext,
  reportId: string,
  demoPhotos: readonly DemoPhoto[],
  firstTakenAt: number,
): Promise<void> {
  const filePairs = await Promise.all(
    demoPhotos.map(async ({ id, assetId }) => {
      const bytes = await readAssetBytes(assetId);

      return [
        { id, path: getPhotoPath(id), bytes },
        { id: getThumbnailFileId(id), path: getThumbnailPath(id), bytes },
      ];
    }),
  );
  const photoRecords = demoPhotos.map(({ id, phase, angle }, index) => ({
    id,
    reportId,
    phase,
    angle,
    ...PHOTO_SIZE,
    takenAt: firstTakenAt + index * PHOTO_INTERVAL_MS,
  }));

  await storeFiles(context, filePairs.flat(), (transaction) =>
    insertRecords(transaction, photos, photoRecords),
  );
}

function insertAnglePhotos(
  context: ServiceContext,
  reportId: string,
  phase: AnglePhase,
  firstTakenAt: number,
): Promise<void> {
  const assetIds = phase === 'in' ? BEFORE_ASSET_IDS : AFTER_ASSET_IDS;
  const demoPhotos = ANGLES.map((angle) => ({
    id: context.database.createId(),
    phase,
    angle,
    assetId: assetIds[angle],
  }));

  return insertPhotos(context, reportId, demoPhotos, firstTakenAt);
}

async function insertMarks(context: ServiceContext, reportId: string, firstCreatedAt: number): Promise<void> {
  for (const [index, { closeup, ...mark }] of MARKS.entries()) {
    const createdAt = firstCreatedAt + index * MINUTE_MS;
    const photo: DemoPhoto = {
      id: context.database.createId(),
      phase: 'closeup',
      angle: null,
      assetId: CLOSEUP_ASSET_IDS[closeup],
    };

    await insertPhotos(context, reportId, [photo], createdAt);
    await insertRecords(context.database, damageMarks, [
      { ...mark, reportId, isInterior: false, closeupPhotoId: photo.id, createdAt },
    ]);
  }
}

async function insertDraft(
  context: ServiceContext,
  jobKey: string,
  checklist: Partial<Checklist>,
): Promise<{ reportId: string; startAt: number; endAt: number }> {
  const { id: jobId, startAt, endAt } = await getRecord(context.database, jobs, getDemoId('job', jobKey));
  const reportId = getDemoId('report', jobKey);

  await insertReport(backdateDatabase(context.database, startAt), { id: reportId, jobId });
  await saveChecklist(context.database, reportId, checklist);
  await insertAnglePhotos(context, reportId, 'in', startAt + 2 * MINUTE_MS);

  return { reportId, startAt, endAt };
}

async function insertCompletedReport(context: ServiceContext): Promise<void> {
  const signer = { role: 'customer', name: 'Dana Reyes' } as const;
  const { reportId, startAt, endAt } = await insertDraft(context, 'dana-past', {
    hasPersonalItems: true,
    personalItemsNote: 'Sunglasses and a garage remote in the console',
    odometerMiles: 48_210,
    fuelPercent: 75,
  });

  await insertMarks(context, reportId, startAt + 5 * MINUTE_MS);
  await signReport(backdateContext(context, startAt + 9 * MINUTE_MS), {
    reportId,
    phase: 'checkIn',
    signer,
    signatureSvg: getDemoSignatureSvg('danaCheckIn'),
  });

  await insertAnglePhotos(context, reportId, 'out', endAt - 5 * MINUTE_MS);
  await signReport(backdateContext(context, endAt), {
    reportId,
    phase: 'handBack',
    signer,
    signatureSvg: getDemoSignatureSvg('danaHandBack'),
  });

  await addAddendum(
    backdateDatabase(context.database, endAt + 135 * MINUTE_MS),
    reportId,
    'Dana called about polishing out the door scratch at the next visit.',
  );
}

async function insertCheckedInReport(context: ServiceContext): Promise<void> {
  const { reportId, startAt } = await insertDraft(context, 'shah-today', {
    hasWarningLights: true,
    warningLightsNote: 'Tire pressure',
    odometerMiles: 31_874,
    fuelPercent: 50,
  });

  await signReport(backdateContext(context, startAt + 6 * MINUTE_MS), {
    reportId,
    phase: 'checkIn',
    signer: { role: 'customer', name: 'Priya Shah' },
    signatureSvg: getDemoSignatureSvg('priyaCheckIn'),
  });
}

export async function insertDemoReports(context: ServiceContext): Promise<void> {
  await insertCompletedReport(context);
  await insertCheckedInReport(context);
}
