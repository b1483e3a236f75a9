import { FakeClock } from '@dev/fakes/fake-clock';

import { createTimeSlicer, TIME_SLICE_MS } from './time-slicer';

test.each([
  [TIME_SLICE_MS - 1, 0],
  [TIME_SLICE_MS, 1],
])('after %d ms of work, lets a pending timer run %d times', async (elapsedMs, expectedCallCount) => {
  const clock = new FakeClock();
  const yieldIfDue = createTimeSlicer(clock);
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  clock.now += elapsedMs;
  await yieldIfDue();

  expect(onTimer).toHaveBeenCalledTimes(expectedCallCount);
});
