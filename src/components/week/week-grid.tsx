import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { JobSummary } from '@/db/repositories/job-summary-repository';
import type { TimeRange } from '@/domain/job-time';
import { MINUTES_PER_HOUR } from '@/domain/time-units';
import { DAYS_PER_WEEK, getSlotTime, type WeekSlot } from '@/domain/week';
import { convertMinutesToPoints, GRID_HEIGHT, GUTTER_WIDTH } from '@/domain/week-grid';
import { type JobSegment, layOutWeek } from '@/domain/week-layout';
import type { DragState } from '@/hooks/use-job-drag';
import { useMoveJob } from '@/hooks/use-move-job';
import { useServices } from '@/hooks/use-services';
import { hideToast } from '@/stores/toast';
import { SPACING } from '@/theme/tokens';

import { CurrentTimeLine } from './current-time-line';
import { DragPreview } from './drag-preview';
import { GridBackground } from './grid-background';
import { getSegmentId, JobBlock } from './job-block';

const DEFAULT_FIRST_MINUTE = 8 * MINUTES_PER_HOUR;

interface WeekGridProps {
  week: TimeRange;
  jobs: readonly JobSummary[];
  now: number;
}

/** Returns the offset that shows 8 AM at the top, or the week's earliest start if that is earlier. */
function getInitialScrollOffset(segments: readonly JobSegment<JobSummary>[]): number {
  const startMinutes = segments
    .filter((segment) => !segment.isContinuation)
    .map((segment) => segment.startMinute);

  return Math.max(0, convertMinutesToPoints(Math.min(DEFAULT_FIRST_MINUTE, ...startMinutes)) - SPACING.md);
}

export function WeekGrid({ week, jobs, now }: WeekGridProps): ReactElement {
  const { haptics } = useServices().platform;
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const moveJob = useMoveJob();
  const [draggedSegmentId, setDraggedSegmentId] = useState<string | null>(null);

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const drag = useSharedValue<DragState | null>(null);
  const scrollOffset = useSharedValue(0);
  const viewportHeight = useSharedValue(GRID_HEIGHT);
  const gridValues = { drag, scrollOffset, viewportHeight };
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const dayWidth = (width - insets.left - insets.right - GUTTER_WIDTH) / DAYS_PER_WEEK;
  const segments = layOutWeek(week, jobs);
  const draggedJob = segments.find((segment) => getSegmentId(segment) === draggedSegmentId)?.job;

  // A sync can unmount the dragged block, whose gesture then never ends.
  if (draggedSegmentId !== null && !draggedJob) setDraggedSegmentId(null);
  useEffect(() => {
    if (draggedSegmentId === null) drag.set(null);
  }, [drag, draggedSegmentId]);

  function startDrag(segmentId: string): void {
    hideToast();
    haptics.playFeedback('impact');
    setDraggedSegmentId(segmentId);
  }

  async function endDrag(job: JobSummary, slot: WeekSlot | null): Promise<void> {
    if (slot) {
      haptics.playFeedback('impact');
      await moveJob(job, getSlotTime(week, slot));
    }

    setDraggedSegmentId(null);
    drag.set(null);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="week-grid"
      onScroll={handleScroll}
      onLayout={(event) => viewportHeight.set(event.nativeEvent.layout.height)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ y: getInitialScrollOffset(segments), animated: false })
      }
    >
      <View style={styles.grid}>
        <GridBackground week={week} now={now} />
        {segments.map((segment) => (
          <JobBlock
            key={getSegmentId(segment)}
            segment={segment}
            dayWidth={dayWidth}
            gridValues={gridValues}
            isDragged={segment.job === draggedJob}
            onDragStart={() => startDrag(getSegmentId(segment))}
            onDragEnd={(slot) => void endDrag(segment.job, slot)}
          />
        ))}
        <CurrentTimeLine week={week} now={now} dayWidth={dayWidth} />
        {draggedJob && (
          <DragPreview
            job={draggedJob}
            week={week}
            gridValues={gridValues}
            dayWidth={dayWidth}
            scrollRef={scrollRef}
          />
        )}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { height: GRID_HEIGHT } });
