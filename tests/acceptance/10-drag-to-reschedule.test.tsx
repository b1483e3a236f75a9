import { screen } from '@testing-library/react-native';

import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { advanceTime, pressControls } from '@tests/support/render-app';
import { dragSegment, openWeekWithJob } from '@tests/support/week-actions';

const EXPECTED_TIMES = { startAt: Date.parse('2027-01-06T13:00'), endAt: Date.parse('2027-01-06T15:00') };

test('dragging a job from Tuesday 9:00 to Wednesday 13:00 updates its time', async () => {
  const { context, job, segmentId } = await openWeekWithJob();

  await dragSegment(segmentId, { days: 1, hours: 4 });

  expect(
    await screen.findByRole('button', { name: 'Dana Reyes, Wednesday, January 6, 1:00 PM' }),
  ).toBeOnTheScreen();
  expect(await getJobSummary(context.database, job.id)).toMatchObject(EXPECTED_TIMES);
});

test('the calendar event moves with the job when the mirror is on', async () => {
  const { context, segmentId } = await openWeekWithJob();
  await pressControls('Show jobs in my calendar');
  const [{ eventId }] = context.platform.calendar.events;

  await dragSegment(segmentId, { days: 1, hours: 4 });
  await advanceTime(context, 1000);

  expect(context.platform.calendar.events).toMatchObject([{ eventId, ...EXPECTED_TIMES }]);
});
