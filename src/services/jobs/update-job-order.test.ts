import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext, createTestDatabase } from '@tests/support/test-context';

import { updateJobOrder } from './update-job-order';

async function assignToOtherCustomer(database, jobId) {
  const customer = await insertTestCustomer(database, { name: 'Lee Novak', address: '90 Mill Road' });
  const vehicle = await insertTestVehicle(database, { customerId: customer.id });
  const { lines } = await getJobSummary(database, jobId);

  await updateJobOrder(database, jobId, { vehicleId: vehicle.id, lines, durationMinutes: 120 });
}

test.each([
  ['the first customer’s address', '418 Alder Street, Austin', '90 Mill Road'],
  ['its own address', 'Office lot B', 'Office lot B'],
])('assigns a job with %s to another customer', async (_description, address, expectedAddress) => {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { address });

  await assignToOtherCustomer(database, job.id);

  expect(await getJobSummary(database, job.id)).toMatchObject({
    customer: { name: 'Lee Novak' },
    address: expectedAddress,
  });
});

test('refuses another vehicle once check-in is signed', async () => {
  const context = await createTestContext();
  const { jobId } = await insertTestSignedReport(context, { state: 'checkedIn' });

  await expect(assignToOtherCustomer(context.database, jobId)).rejects.toThrow('has a signed check-in');
});
