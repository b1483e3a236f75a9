import { getDropSlot, getEdgeScrollOffset } from './week-grid';

const DAY_WIDTH = 50;

test.each([
  ['moves across days and hours', { x: 50, y: 256 }, { dayIndex: 2, minuteOfDay: 780 }],
  ['rounds to the nearest 15 minutes', { x: 0, y: 21 }, { dayIndex: 1, minuteOfDay: 555 }],
  ['stays on the day within half a column', { x: 24, y: -64 }, { dayIndex: 1, minuteOfDay: 480 }],
  ['stops at Monday 0:00', { x: -900, y: -9000 }, { dayIndex: 0, minuteOfDay: 0 }],
  ['stops at Sunday 23:45', { x: 900, y: 9000 }, { dayIndex: 6, minuteOfDay: 1425 }],
])('a drag from Tuesday 9:00 %s', (_name, offset, expectedSlot) => {
  expect(getDropSlot({ dayIndex: 1, minuteOfDay: 540 }, offset, DAY_WIDTH)).toEqual(expectedSlot);
});

test('holding a job at 9:10 leaves it at 9:10', () => {
  expect(getDropSlot({ dayIndex: 1, minuteOfDay: 550 }, { x: 3, y: 3 }, DAY_WIDTH).minuteOfDay).toBe(550);
});

test.each([
  ['does not scroll in the middle', { pointerY: 250, translationY: 100 }, 400],
  ['scrolls down at the bottom edge', { pointerY: 500, translationY: 100 }, 408],
  ['scrolls up at the top edge', { pointerY: 0, translationY: -100 }, 392],
  ['scrolls slower farther from the edge', { pointerY: 468, translationY: 100 }, 404],
  ['does not scroll when it starts at an edge', { pointerY: 495, translationY: 2 }, 400],
  ['does not scroll when it leaves an edge', { pointerY: 30, translationY: 20 }, 400],
  ['stops at the top of the grid', { pointerY: 0, translationY: -100, scrollOffset: 3 }, 0],
  ['stops at the bottom of the grid', { pointerY: 500, translationY: 100, scrollOffset: 1066 }, 1068],
])('a drag %s', (_name, frame, expectedOffset) => {
  expect(getEdgeScrollOffset({ scrollOffset: 400, viewportHeight: 500, elapsedMs: 16, ...frame })).toBe(
    expectedOffset,
  );
});
