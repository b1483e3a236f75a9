import { deleteRecord, updateRecord } from '@/db/records';
import { deleteCalendarLink } from '@/db/repositories/calendar-link-repository';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { customers } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { rescheduleJob } from '@/services/jobs/reschedule-job';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { getMirrorState, setMirrorEnabled } from './mirror-state';
import { reconcileCalendar } from './reconcile-calendar';

const DAY_MS = 86_400_000;

async function createMirroredJob() {
  const context = await createTestContext();
  const job = await insertTestJob(context.database, { notes: 'Gate code 4417' });
  await setMirrorEnabled(context, true);
  await reconcileCalendar(context, 'allJobs');
  context.platform.calendar.calledMethodNames = [];

  return { context, job, database: context.database, calendar: context.platform.calendar };
}

describe('the switch', () => {
  test('adds an upcoming job, without its price and notes', async () => {
    const { calendar, job } = await createMirroredJob();

    expect(calendar.events).toMatchObject([
      {
        title: 'Dana Reyes · 2021 Ford F-150',
        startAt: job.startAt,
        endAt: job.endAt,
        location: '418 Alder Street, Austin',
        notes: 'Full detail · (512) 555-0110',
      },
    ]);
  });

  test('adds no job from before today', async () => {
    const { context, database, calendar, job } = await createMirroredJob();
    await insertTestJob(database, { startAt: job.startAt - DAY_MS });

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toMatchObject([{ jobId: job.id }]);
  });

  test('makes no native call while it is off', async () => {
    const context = await createTestContext();
    await insertTestJob(context.database);

    await reconcileCalendar(context, 'allJobs');

    expect(context.platform.calendar.calledMethodNames).toEqual([]);
  });

  test.each([
    ['removes an upcoming event', 0, 0],
    ['keeps a past event', 2, 1],
  ])('%s when turned off', async (_name, elapsedDays, expectedCount) => {
    const { context, calendar } = await createMirroredJob();
    context.platform.clock.now += elapsedDays * DAY_MS;

    await setMirrorEnabled(context, false);
    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toHaveLength(expectedCount);
  });
});

describe('a change to a job', () => {
  test('creates only the event of a new booking', async () => {
    const { context, database, calendar } = await createMirroredJob();
    await insertTestJob(database);

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.calledMethodNames).toEqual([
      'hasPermission',
      'openCalendar',
      'listEvents',
      'createEvent',
    ]);
  });

  test.each([1, -60, 2000])('moves the same event by %i days', async (dayCount) => {
    const { context, database, calendar, job } = await createMirroredJob();
    const startAt = job.startAt + dayCount * DAY_MS;
    await rescheduleJob(database, job.id, startAt);

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toMatchObject([{ eventId: '1', startAt }]);
  });

  test('moves the event of a job that is rescheduled months later', async () => {
    const { context, database, calendar, job } = await createMirroredJob();
    context.platform.clock.now += 90 * DAY_MS;
    await rescheduleJob(database, job.id, database.getNow());

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toMatchObject([{ eventId: '1', startAt: database.getNow() }]);
  });

  test('renames the event with its customer', async () => {
    const { context, database, calendar, job } = await createMirroredJob();
    await updateRecord(database, customers, job.customerId, { name: 'Dana Cole' });

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toMatchObject([{ title: 'Dana Cole · 2021 Ford F-150' }]);
  });

  test.each([0, 3])('removes the event of a job cancelled after %i days', async (elapsedDays) => {
    const { context, database, calendar, job } = await createMirroredJob();
    context.platform.clock.now += elapsedDays * DAY_MS;
    await recordJobStatus(database, job.id, 'cancelled');

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toEqual([]);
  });

  test('removes the event of a deleted job', async () => {
    const { context, database, calendar, job } = await createMirroredJob();
    await deleteRecord(database, jobs, job.id);

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toEqual([]);
  });

  test('creates one event when two runs overlap', async () => {
    const { context, database, calendar } = await createMirroredJob();
    await insertTestJob(database);

    await Promise.all([reconcileCalendar(context, 'changedJobs'), reconcileCalendar(context, 'allJobs')]);

    expect(calendar.events).toHaveLength(2);
  });
});

describe('cost', () => {
  test('an unrelated write makes no native call', async () => {
    const { context, database, calendar } = await createMirroredJob();
    await insertTestCustomer(database);

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.calledMethodNames).toEqual([]);
  });

  test('verifying an unchanged calendar writes nothing', async () => {
    const { context, calendar } = await createMirroredJob();

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.calledMethodNames).toEqual(['hasPermission', 'openCalendar', 'listEvents']);
  });

  test('no statement scans a table', async () => {
    const { context } = await createMirroredJob();
    const connection = await context.platform.sql.openConnection();
    const statements = [];
    context.platform.sql.onStatement = (sqlText) => statements.push(sqlText);

    await reconcileCalendar(context, 'allJobs');

    context.platform.sql.onStatement = null;
    const plans = await Promise.all(
      // drizzle turns an empty ID list into `false`, which reads no row whatever the plan.
      statements
        .filter((sqlText) => !sqlText.includes('(false and'))
        .map((sqlText) => connection.executeQuery(`EXPLAIN QUERY PLAN ${sqlText}`, [])),
    );
    expect(plans.flat(2).join('\n')).not.toContain('SCAN');
  });
});

describe('a change outside the app', () => {
  test('recreates a deleted event', async () => {
    const { context, calendar, job } = await createMirroredJob();
    calendar.events = [];

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toMatchObject([{ jobId: job.id }]);
  });

  test('moves a displaced event back', async () => {
    const { context, calendar, job } = await createMirroredJob();
    calendar.events[0].startAt -= DAY_MS;

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toMatchObject([{ startAt: job.startAt }]);
  });

  test('removes a duplicate event', async () => {
    const { context, calendar } = await createMirroredJob();
    calendar.events.unshift({ ...calendar.events[0], eventId: 'duplicate' });

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toMatchObject([{ eventId: '1' }]);
  });

  test('reuses an event whose link was never saved', async () => {
    const { context, database, calendar, job } = await createMirroredJob();
    await deleteCalendarLink(database, job.id);

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toMatchObject([{ eventId: '1' }]);
  });

  test('creates no duplicate in a hidden calendar', async () => {
    const { context, calendar } = await createMirroredJob();
    calendar.isHidden = true;

    await reconcileCalendar(context, 'allJobs');

    expect(calendar.events).toHaveLength(1);
  });
});

describe('a calendar failure', () => {
  async function failToMirrorBooking() {
    const setup = await createMirroredJob();
    setup.calendar.isFailing = true;
    await insertTestJob(setup.database);
    await reconcileCalendar(setup.context, 'changedJobs');

    return setup;
  }

  test('is recorded and leaves the mirror on', async () => {
    const { database } = await failToMirrorBooking();

    expect(await getMirrorState(database)).toEqual({ isEnabled: true, problem: 'updateFailed' });
  });

  test('is repaired by the next run', async () => {
    const { context, database, calendar } = await failToMirrorBooking();
    calendar.isFailing = false;

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toHaveLength(2);
    expect(await getMirrorState(database)).toEqual({ isEnabled: true, problem: null });
  });

  test('of one event does not block the next', async () => {
    const { context, database, calendar } = await createMirroredJob();
    await insertTestJob(database);
    await insertTestJob(database);
    jest.spyOn(calendar, 'createEvent').mockRejectedValueOnce(new Error('event rejected'));

    await reconcileCalendar(context, 'changedJobs');

    expect(calendar.events).toHaveLength(2);
  });
});
