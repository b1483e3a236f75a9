import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';

import { recordSignedPhase } from './record-signed-phase';

test.each([
  ['checkIn', '2027-01-07T15:00', '2027-01-07T15:00'],
  ['checkIn', '2027-01-06T23:00', '2027-01-06T23:00'],
  ['checkIn', '2027-01-06T15:00', '2027-01-07T09:00'],
  ['checkIn', '2027-01-08T00:00', '2027-01-07T09:00'],
  ['handBack', '2027-01-07T15:00', '2027-01-07T15:00'],
  ['handBack', '2027-01-05T15:00', '2027-01-05T15:00'],
  ['handBack', '2027-01-09T15:00', '2027-01-07T07:00'],
])(
  '%s at 9:00 on January 7 dates a two-hour job booked for %s at %s',
  async (phase, bookedTime, expectedTime) => {
    const database = await createTestDatabase();
    const job = await insertTestJob(database, { startAt: Date.parse(bookedTime) });

    await recordSignedPhase(database, job.id, phase);

    expect((await getJobSummary(database, job.id)).startAt).toBe(Date.parse(expectedTime));
  },
);
