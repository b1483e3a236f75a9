import type { TimeRange } from './job-time';
import { filterByDay, getMinuteOfDay, listWeekDays, MINUTES_PER_DAY } from './week';

/** A shorter job is drawn this long, so that it can be read and pressed. */
export const MIN_SEGMENT_MINUTES = 30;

/** The part of a job that falls on one day, in wall-clock minutes. */
export interface JobSegment<Job> {
  job: Job;
  dayIndex: number;
  startMinute: number;
  endMinute: number;
  /** True when the job began on an earlier day. */
  isContinuation: boolean;
  /** Overlapping segments divide the day's width into `laneCount` lanes. */
  laneIndex: number;
  laneCount: number;
}

function createSegment<Job extends TimeRange>(job: Job, day: TimeRange, dayIndex: number): JobSegment<Job> {
  const isContinuation = job.startAt < day.startAt;
  const startMinute = isContinuation ? 0 : getMinuteOfDay(job.startAt);
  const actualEndMinute = job.endAt >= day.endAt ? MINUTES_PER_DAY : getMinuteOfDay(job.endAt);
  const endMinute = Math.max(actualEndMinute, startMinute + MIN_SEGMENT_MINUTES);

  return { job, dayIndex, startMinute, endMinute, isContinuation, laneIndex: 0, laneCount: 1 };
}

/** Splits one day's segments into groups that overlap, directly or through another segment. */
function groupOverlappingSegments<Job>(segments: readonly JobSegment<Job>[]): JobSegment<Job>[][] {
  const sortedSegments = [...segments].sort((first, second) => first.startMinute - second.startMinute);
  const groups: JobSegment<Job>[][] = [];

  for (const segment of sortedSegments) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endMinute }) => endMinute > segment.startMinute)) lastGroup.push(segment);
    else groups.push([segment]);
  }

  return groups;
}

function assignLanes<Job>(group: readonly JobSegment<Job>[]): JobSegment<Job>[] {
  const lanes: JobSegment<Job>[][] = [];

  for (const segment of group) {
    const freeLane = lanes.find((lane) => lane.every(({ endMinute }) => endMinute <= segment.startMinute));
    if (freeLane) freeLane.push(segment);
    else lanes.push([segment]);
  }

  return group.map((segment) => ({
    ...segment,
    laneIndex: lanes.findIndex((lane) => lane.includes(segment)),
    laneCount: lanes.length,
  }));
}

/** Returns the segments of `jobs` within `week`, in time order. */
export function layOutWeek<Job extends TimeRange>(week: TimeRange, jobs: readonly Job[]): JobSegment<Job>[] {
  return listWeekDays(week).flatMap((day, dayIndex) => {
    const segments = filterByDay(jobs, day).map((job) => createSegment(job, day, dayIndex));

    return groupOverlappingSegments(segments).flatMap(assignLanes);
  });
}
