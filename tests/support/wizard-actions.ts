import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { navigationRef } from '@/navigation/navigation-ref';
import { loadCheckIn } from '@/services/capture/load-check-in';

import { insertTestJob } from './builders';
import { flushUpdates, pressControls, renderApp, restartApp } from './render-app';
import { createTestContext, type TestContext } from './test-context';

/** Without a layout pass the diagram takes the width of Jest's window. */
const DIAGRAM_SIZE = { width: 750, height: 685 };

function toViewPoint([x, y]: [number, number]) {
  return { x: x * DIAGRAM_SIZE.width, y: y * DIAGRAM_SIZE.height };
}

/** Launches the app with one job today and starts its check-in. The returned context has the `jobId`. */
export async function startCheckInFromToday() {
  const context = await createTestContext();
  const job = await insertTestJob(context.database, { startAt: context.database.getNow() });
  const jobContext = await renderApp({ ...context, jobId: job.id });

  await pressControls('Start check-in');
  return jobContext;
}

export async function restartAndResumeCheckIn(context: TestContext) {
  await restartApp(context);
  await pressControls('Resume check-in');
}

export async function readDraft({ database, jobId }) {
  return (await loadCheckIn(database, jobId)).draft;
}

export async function takePhotos(photoCount: number) {
  await pressControls(...Array(photoCount).fill('Take photo'));
}

export async function pressVolumeButton({ platform }: TestContext) {
  await act(() => platform.volumeButton.pressButton());
  await flushUpdates();
}

export async function pressSystemBack() {
  act(() => navigationRef.goBack());
  await flushUpdates();
}

/** `position` is in fractions of the diagram's size. */
export async function tapDiagram(position: [number, number]) {
  act(() => fireGestureHandler(getByGestureTestId('diagram-tap'), [toViewPoint(position)]));
  await flushUpdates();
}

export async function dragOnDiagram(startPosition: [number, number], endPosition: [number, number]) {
  const start = toViewPoint(startPosition);
  const end = toViewPoint(endPosition);

  act(() =>
    fireGestureHandler(getByGestureTestId('diagram-drag'), [
      { ...start, state: State.BEGAN },
      { ...end, state: State.ACTIVE },
      end,
      { ...end, state: State.END },
    ]),
  );
  await flushUpdates();
}
