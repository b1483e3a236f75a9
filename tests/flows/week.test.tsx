import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';

import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { navigationRef } from '@/navigation/navigation-ref';
import { insertTestJob } from '@tests/support/builders';
import { advanceTime, flushUpdates, pressControls, restartApp } from '@tests/support/render-app';
import { dragSegment, getDragTranslation, openWeekWithJob } from '@tests/support/week-actions';

// Under Jest, the library's scrollTo only logs a warning.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

const JOB_LABEL = 'Dana Reyes, Tuesday, January 5, 9:00 AM';
const MIRROR_LABEL = 'Show jobs in my calendar';

async function getJobStart(context, job) {
  return (await getJobSummary(context.database, job.id)).startAt;
}

/** Starts a drag and moves it by `distance` without releasing it. */
async function holdSegment(segmentId, distance) {
  const event = { handlerTag: getByGestureTestId(segmentId).handlerTag, state: State.ACTIVE, y: 0 };

  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState: State.BEGAN });
    DeviceEventEmitter.emit('onGestureHandlerEvent', { ...event, ...getDragTranslation(distance) });
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

describe('the grid', () => {
  test('totals the week', async () => {
    await openWeekWithJob();

    expect(screen.getByText('1 job · $195.00')).toBeOnTheScreen();
  });

  test.each([
    [['Previous week'], 'Dec 28 – Jan 3'],
    [['Next week'], 'Jan 11 – 17'],
    [['Next week', 'Next week', 'This week'], 'Jan 4 – 10'],
  ])('after %j shows %s', async (labels, expectedTitle) => {
    await openWeekWithJob();

    await pressControls(...labels);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('moves the current-time line with the clock', async () => {
    const { context } = await openWeekWithJob();

    context.platform.clock.now += 15 * 60_000;
    act(() => context.platform.lifecycle.enterForeground());
    await flushUpdates();

    expect(screen.getByTestId('current-time-line')).toHaveStyle({ top: 528 });
  });

  test('opens a pressed job', async () => {
    const { job } = await openWeekWithJob();

    await pressControls(JOB_LABEL);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Job', params: { jobId: job.id } });
  });

  test('offers screen readers a Reschedule action', async () => {
    const { job } = await openWeekWithJob();

    fireEvent(screen.getByRole('button', { name: JOB_LABEL }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Reschedule' },
    });
    await flushUpdates();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RescheduleJob',
      params: { jobId: job.id },
    });
  });

  test.each([
    ['its block', []],
    ['the day list', ['Tuesday, January 5, 1 job']],
  ])('opens the address of a job in the maps app from %s', async (_name, labels) => {
    const { context } = await openWeekWithJob();

    await pressControls(...labels, '418 Alder Street, Austin');

    expect(context.platform.linking.openedAddresses).toEqual(['418 Alder Street, Austin']);
  });

  test('starts a booking at the half hour of a pressed free slot', async () => {
    await openWeekWithJob();
    const fridayColumn = screen.getByTestId('day-column-4', { includeHiddenElements: true });

    fireEvent(fridayColumn, 'pressIn', { nativeEvent: { locationY: 940 } });
    fireEvent.press(fridayColumn);
    await flushUpdates();

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'NewJob',
      params: { startAt: Date.parse('2027-01-08T14:30') },
    });
  });

  test('starts a booking from the day list after the last job', async () => {
    const { job } = await openWeekWithJob();

    await pressControls('Tuesday, January 5, 1 job', 'New job');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'NewJob', params: { startAt: job.endAt } });
  });
});

describe('a drag', () => {
  test('shows the target time before the release', async () => {
    const { segmentId } = await openWeekWithJob();

    await holdSegment(segmentId, { days: 1, hours: 4.3 });

    expect(screen.getByText('Wed 1:15 PM')).toBeOnTheScreen();
  });

  test('plays haptics on lifting and on each step', async () => {
    const { context, segmentId } = await openWeekWithJob();

    await holdSegment(segmentId, { hours: 1 });

    expect(context.platform.haptics.playedKinds).toEqual(['impact', 'selection']);
  });

  test('scrolls to later times at the bottom edge', async () => {
    const { context, segmentId } = await openWeekWithJob();
    fireEvent(screen.getByTestId('week-grid'), 'layout', { nativeEvent: { layout: { height: 704 } } });

    await holdSegment(segmentId, { hours: 2 });
    await advanceTime(context, 3000);

    expect(scrollTo).toHaveBeenLastCalledWith(expect.anything(), 0, 864, false);
    expect(screen.getByText('Tue 11:45 PM')).toBeOnTheScreen();
  });

  test('can be repeated', async () => {
    const { context, job, segmentId } = await openWeekWithJob();

    await dragSegment(segmentId, { hours: 1 });
    await dragSegment(segmentId, { hours: 1 });

    expect(await getJobStart(context, job)).toBe(Date.parse('2027-01-05T11:00'));
  });

  test('can be undone', async () => {
    const { context, job, segmentId } = await openWeekWithJob();
    await dragSegment(segmentId, { days: 1 });

    await pressControls('Undo');

    expect(await getJobStart(context, job)).toBe(job.startAt);
  });

  test('offers a text with the new time', async () => {
    const { context, segmentId } = await openWeekWithJob();
    await dragSegment(segmentId, { days: 1, hours: 4 });

    await pressControls('Text customer');

    expect(context.platform.messaging.texts[0].body).toContain('Wednesday, January 6 at 1:00 PM');
  });

  test('warns of an overlap', async () => {
    const { context, segmentId } = await openWeekWithJob();
    await insertTestJob(context.database, { startAt: Date.parse('2027-01-06T10:00') });

    await dragSegment(segmentId, { days: 1 });

    expect(screen.getByText('Moved Dana Reyes to Wed 9:00 AM. It overlaps 1 other job.')).toBeOnTheScreen();
  });

  test('is refused for the second day of an overnight job', async () => {
    const { segmentId } = await openWeekWithJob({ startAt: Date.parse('2027-01-04T23:00') });

    await dragSegment(segmentId, { days: 1 });

    expect(screen.getByText('Drag this job by its first day.')).toBeOnTheScreen();
  });

  test('changes nothing when the system cancels it', async () => {
    const { context, job, segmentId } = await openWeekWithJob();

    await dragSegment(segmentId, { days: 1 }, State.CANCELLED);

    expect(await getJobStart(context, job)).toBe(job.startAt);
  });

  test('warns that a signed check-in omits later damage', async () => {
    const { segmentId } = await openWeekWithJob({ status: 'inProgress' });

    await dragSegment(segmentId, { days: 1 });

    expect(screen.getByText(/won’t show damage that happens before you return/)).toBeOnTheScreen();
  });

  test('is refused for a completed job', async () => {
    const { context, job, segmentId } = await openWeekWithJob({ status: 'completed' });

    await dragSegment(segmentId, { days: 1 });

    expect(screen.getByText('A completed job can’t be moved.')).toBeOnTheScreen();
    expect(await getJobStart(context, job)).toBe(job.startAt);
  });
});

describe('the calendar mirror', () => {
  test('stays off and offers Settings when the permission is denied', async () => {
    const { context } = await openWeekWithJob();
    context.platform.calendar.isPermissionGranted = false;

    await pressControls(MIRROR_LABEL, 'Open Settings');

    expect(screen.getByRole('switch', { name: MIRROR_LABEL })).not.toBeChecked();
    expect(context.platform.linking.appSettingsOpenCount).toBe(1);
  });

  test('switches off and says why when the permission was revoked in the background', async () => {
    const { context } = await openWeekWithJob();
    await pressControls(MIRROR_LABEL);

    context.platform.calendar.isPermissionGranted = false;
    act(() => context.platform.lifecycle.enterForeground());
    await flushUpdates();

    expect(screen.getByRole('switch', { name: MIRROR_LABEL })).not.toBeChecked();
    expect(screen.getByText('Turned off because calendar access wasn’t allowed.')).toBeOnTheScreen();
  });

  test('recreates a deleted event at launch', async () => {
    const { context, job } = await openWeekWithJob();
    await pressControls(MIRROR_LABEL);
    context.platform.calendar.events = [];

    await restartApp(context);

    expect(context.platform.calendar.events).toMatchObject([{ jobId: job.id }]);
  });

  test('reports a failure without blocking the move', async () => {
    const { context, job, segmentId } = await openWeekWithJob();
    await pressControls(MIRROR_LABEL);
    context.platform.calendar.isFailing = true;

    await dragSegment(segmentId, { days: 1 });
    await advanceTime(context, 1000);

    expect(await getJobStart(context, job)).toBe(Date.parse('2027-01-06T09:00'));
    expect(screen.getByText('Couldn’t update your calendar. Curbshine will try again.')).toBeOnTheScreen();
  });
});
