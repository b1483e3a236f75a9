import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { GUTTER_WIDTH, HOUR_HEIGHT } from '@/domain/week-grid';

import { insertTestJob } from './builders';
import { flushUpdates, pressControls, renderApp } from './render-app';
import { createTestContext } from './test-context';

/** Opens Week on Monday, January 4, 2027 at 8:00, with a two-hour job on Tuesday at 9:00. */
export async function openWeekWithJob(jobOverrides = {}) {
  const context = await createTestContext();
  context.platform.clock.now = Date.parse('2027-01-04T08:00');
  const job = await insertTestJob(context.database, {
    startAt: Date.parse('2027-01-05T09:00'),
    ...jobOverrides,
  });

  await renderApp(context);
  await pressControls('Week');
  return { context, job, segmentId: `${job.id}/1` };
}

export function getDragTranslation({ days = 0, hours = 0 }) {
  const dayWidth = (Dimensions.get('window').width - GUTTER_WIDTH) / 7;

  return { translationX: days * dayWidth, translationY: hours * HOUR_HEIGHT };
}

export async function dragSegment(
  segmentId: string,
  distance: { days?: number; hours?: number },
  endState = State.END,
) {
  const translation = getDragTranslation(distance);

  await act(async () =>
    fireGestureHandler(getByGestureTestId(segmentId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, ...translation },
      { state: endState, ...translation },
    ]),
  );
  await flushUpdates();
}
