import fc from 'fast-check';

import { listJobsOverlapping } from '@/db/repositories/job-summary-repository';
import { rescheduleJob } from '@/services/jobs/reschedule-job';
import { insertTestJob } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { createTimeRange } from './job-time';
import { getSlotTime, getWeekRange } from './week';
import { layOutWeek } from './week-layout';

function layOutJobs(...jobs: [startTime: string, durationMinutes: number][]) {
  return layOutWeek(
    getWeekRange(Date.parse('2027-01-07T09:00')),
    jobs.map(([startTime, durationMinutes]) => createTimeRange(Date.parse(startTime), durationMinutes)),
  );
}

test('gives back-to-back jobs the whole width', () => {
  expect(layOutJobs(['2027-01-05T09:00', 120], ['2027-01-05T11:00', 60])).toMatchObject([
    { dayIndex: 1, startMinute: 540, endMinute: 660, laneCount: 1 },
    { dayIndex: 1, startMinute: 660, endMinute: 720, laneCount: 1 },
  ]);
});

test('puts overlapping jobs in the fewest lanes', () => {
  expect(
    layOutJobs(['2027-01-05T09:00', 120], ['2027-01-05T10:00', 120], ['2027-01-05T11:00', 120]),
  ).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 2 },
  ]);
});

test('splits an overnight job at midnight', () => {
  expect(layOutJobs(['2027-01-05T22:00', 240])).toMatchObject([
    { dayIndex: 1, startMinute: 1320, endMinute: 1440, isContinuation: false },
    { dayIndex: 2, startMinute: 0, endMinute: 120, isContinuation: true },
  ]);
});

test('continues a job from the previous week', () => {
  expect(layOutJobs(['2027-01-03T23:00', 120])).toMatchObject([
    { dayIndex: 0, endMinute: 60, isContinuation: true },
  ]);
});

test('does not continue a job that ends at midnight', () => {
  expect(layOutJobs(['2027-01-05T22:00', 120])).toMatchObject([{ dayIndex: 1, endMinute: 1440 }]);
});

test('draws a 10-minute job as 30 minutes', () => {
  expect(layOutJobs(['2027-01-05T09:00', 10])).toMatchObject([{ startMinute: 540, endMinute: 570 }]);
});

test.each([
  ['spring', '2027-03-09T15:00Z', '2027-03-14T14:00Z'],
  ['fall', '2027-11-02T14:00Z', '2027-11-07T15:00Z'],
])(
  'draws a job dropped at 9:00 on the day of the %s change from 9:00 to 11:00',
  async (_name, time, expectedTime) => {
    setTimeZone('America/Chicago');
    const database = await createTestDatabase();
    const job = await insertTestJob(database, { startAt: Date.parse(time) });
    const week = getWeekRange(job.startAt);

    await rescheduleJob(database, job.id, getSlotTime(week, { dayIndex: 6, minuteOfDay: 540 }));

    expect(layOutWeek(week, await listJobsOverlapping(database, week))).toMatchObject([
      { job: { startAt: Date.parse(expectedTime) }, dayIndex: 6, startMinute: 540, endMinute: 660 },
    ]);
  },
);

test('never draws one segment over another', () => {
  const week = getWeekRange(Date.parse('2027-01-07T09:00'));
  const jobArbitrary = fc
    .tuple(fc.integer({ min: 0, max: 2880 }), fc.integer({ min: 1, max: 600 }))
    .map(([offsetMinutes, durationMinutes]) =>
      createTimeRange(week.startAt + offsetMinutes * 60_000, durationMinutes),
    );

  fc.assert(
    fc.property(fc.array(jobArbitrary), (jobs) => {
      const segments = layOutWeek(week, jobs);

      for (const segment of segments) {
        const collidingSegments = segments
          .filter((other) => other.dayIndex === segment.dayIndex)
          .filter((other) => other.startMinute < segment.endMinute && other.endMinute > segment.startMinute)
          .filter((other) => other.laneIndex === segment.laneIndex || other.laneCount !== segment.laneCount);
        expect(collidingSegments).toEqual([segment]);
      }
    }),
    { seed: 1 },
  );
});
