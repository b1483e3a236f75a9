import { deleteRecord } from '@/db/records';
import { photos } from '@/db/schema/report-tables';
import { insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { listGalleryJobs } from './gallery-repository';

const FIRST_PAGE = { offset: 0, limit: 30 };

async function listPhotos({ database }, { customerId }) {
  const jobs = await listGalleryJobs(database, { customerId }, FIRST_PAGE);

  return jobs.flatMap((job) => job.photos);
}

/** Returns three photographed jobs in time order: the truck's, the coupe's, and the truck's again. */
async function insertJobsOfTwoVehicles(context) {
  const coupe = await insertTestVehicle(context.database, { size: 'coupe' });
  context.platform.clock.now += 1;
  const truck = await insertTestVehicle(context.database, { customerId: coupe.customerId });
  const jobs = [];

  for (const [startAt, vehicle] of [truck, coupe, truck].entries()) {
    const job = await insertTestJob(context.database, { vehicleId: vehicle.id, startAt });
    await insertTestDraft(context, { jobId: job.id });
    jobs.push(job);
  }

  return jobs;
}

test('orders a job’s photos as check-in, close-ups, hand-back', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  await insertTestSignedReport(context, { jobId: job.id, markCount: 1 });

  const phases = (await listPhotos(context, job)).map((photo) => photo.phase);

  expect(phases).toEqual([...Array(8).fill('in'), 'closeup', ...Array(8).fill('out')]);
});

test('groups a customer’s jobs by vehicle, newest first', async () => {
  const context = await createTestContext();
  const [oldTruckJob, coupeJob, newTruckJob] = await insertJobsOfTwoVehicles(context);

  const jobs = await listGalleryJobs(context.database, { customerId: coupeJob.customerId }, FIRST_PAGE);

  expect(jobs.map((job) => job.id)).toEqual([newTruckJob.id, oldTruckJob.id, coupeJob.id]);
});

test('lists only a vehicle’s own jobs', async () => {
  const context = await createTestContext();
  const [, coupeJob] = await insertJobsOfTwoVehicles(context);

  const jobs = await listGalleryJobs(context.database, { vehicleId: coupeJob.vehicleId }, FIRST_PAGE);

  expect(jobs.map((job) => job.id)).toEqual([coupeJob.id]);
});

test('counts only jobs that have photos toward a page', async () => {
  const context = await createTestContext();
  const [oldTruckJob] = await insertJobsOfTwoVehicles(context);
  const owner = { vehicleId: oldTruckJob.vehicleId };
  await insertTestJob(context.database, owner);

  const jobs = await listGalleryJobs(context.database, owner, { offset: 1, limit: 1 });

  expect(jobs.map((job) => job.id)).toEqual([oldTruckJob.id]);
});

test('omits a deleted draft photo', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  await insertTestDraft(context, { jobId: job.id });
  const [photo] = await listPhotos(context, job);

  await deleteRecord(context.database, photos, photo.id);

  expect(await listPhotos(context, job)).toHaveLength(7);
});

test('keeps a signed photo whose draft row another device deleted', async () => {
  const context = await createTestContext();
  const job = await insertTestJob(context.database);
  const draft = await insertTestDraft(context, { jobId: job.id });
  await signTestReport(context, draft.id, 'checkIn');
  const [photo] = await listPhotos(context, job);

  await deleteRecord(context.database, photos, photo.id);

  expect(await listPhotos(context, job)).toContainEqual(photo);
});
