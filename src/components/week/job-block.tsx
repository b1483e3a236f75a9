import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui/touchable';
import { JOB_STATUS_LABELS } from '@/constants/labels';
import { JOB_STATUS_TONES } from '@/constants/status-tones';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { canRescheduleJob, isJobOpen } from '@/domain/job';
import type { WeekSlot } from '@/domain/week';
import { convertMinutesToPoints, GUTTER_WIDTH } from '@/domain/week-grid';
import type { JobSegment } from '@/domain/week-layout';
import { createDragGesture, type GridValues } from '@/hooks/use-job-drag';
import { useServices } from '@/hooks/use-services';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { showErrorToast } from '@/stores/toast';
import { FILL_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatTime } from '@/utils/format-date';
import { formatVehicleName } from '@/utils/format-text';
import { formatLongDay, formatWeekdayTime } from '@/utils/format-week';

import { JobBlockAddress } from './job-block-address';
import { JobBlockLabel, WIDE_BLOCK_WIDTH } from './job-block-label';

const BLOCK_MARGIN = 1;
const MIN_TWO_LINE_HEIGHT = 44;
// Room for two touch targets, one above the other.
const MIN_SIZE_WITH_ADDRESS = { width: 40, height: 94 };

interface JobBlockProps {
  segment: JobSegment<JobSummary>;
  dayWidth: number;
  gridValues: GridValues;
  isDragged: boolean;
  onDragStart(): void;
  onDragEnd(slot: WeekSlot | null): void;
}

export function getSegmentId({ job, dayIndex }: JobSegment<JobSummary>): string {
  return `${job.id}/${dayIndex}`;
}

function describeSegment({ job, isContinuation }: JobSegment<JobSummary>): string {
  const startText = `${formatLongDay(job.startAt)}, ${formatTime(job.startAt)}`;

  return `${job.customer.name}, ${isContinuation ? 'continued from ' : ''}${startText}`;
}

export function JobBlock({
  segment,
  dayWidth,
  gridValues,
  isDragged,
  onDragStart,
  onDragEnd,
}: JobBlockProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { haptics } = useServices().platform;
  const { job, dayIndex, startMinute, endMinute, laneIndex, laneCount, isContinuation } = segment;
  const canReschedule = canRescheduleJob(job.status);

  const frame = {
    left: GUTTER_WIDTH + (dayIndex + laneIndex / laneCount) * dayWidth + BLOCK_MARGIN,
    top: convertMinutesToPoints(startMinute) + BLOCK_MARGIN,
    width: dayWidth / laneCount - 2 * BLOCK_MARGIN,
    height: convertMinutesToPoints(endMinute - startMinute) - 2 * BLOCK_MARGIN,
  };
  const hasRoomForAddress =
    frame.width >= MIN_SIZE_WITH_ADDRESS.width && frame.height >= MIN_SIZE_WITH_ADDRESS.height;
  const hasAddress = hasRoomForAddress && job.address !== '' && isJobOpen(job.status);
  const backgroundColor = FILL_COLORS[JOB_STATUS_TONES[job.status]];

  function explainRefusal(): void {
    haptics.playFeedback('error');
    showErrorToast(canReschedule ? 'Drag this job by its first day.' : 'A completed job can’t be moved.');
  }

  const dragGesture = createDragGesture(gridValues, {
    gestureId: getSegmentId(segment),
    origin: { dayIndex, minuteOfDay: startMinute },
    dayWidth,
    isMovable: canReschedule && !isContinuation,
    onRefuse: explainRefusal,
    onStart: onDragStart,
    onEnd: onDragEnd,
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View testID={getSegmentId(segment)} style={[styles.block, frame, isDragged && styles.dragOrigin]}>
        <View style={[styles.content, { backgroundColor }, isDragged && styles.hidden]}>
          <Touchable
            accessibilityLabel={describeSegment(segment)}
            accessibilityHint={`${formatVehicleName(job.vehicle)}, until ${formatWeekdayTime(job.endAt)}, ${JOB_STATUS_LABELS[job.status]}`}
            accessibilityActions={canReschedule ? [{ name: 'Reschedule', label: 'Reschedule' }] : []}
            onAccessibilityAction={() => navigation.navigate('RescheduleJob', { jobId: job.id })}
            onPress={() => navigation.navigate('Job', { jobId: job.id })}
            disabled={isDragged}
            style={styles.button}
          >
            <JobBlockLabel
              job={job}
              width={frame.width}
              hasTime={!isContinuation && frame.height >= MIN_TWO_LINE_HEIGHT}
            />
          </Touchable>
          {hasAddress && (
            <JobBlockAddress
              address={job.address}
              disabled={isDragged}
              hasText={frame.width >= WIDE_BLOCK_WIDTH}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { position: 'absolute', borderRadius: RADIUS.control },
  dragOrigin: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.controlBorder },
  content: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.control },
  // Unmounting the touched view would cancel the gesture.
  hidden: { opacity: 0 },
  button: { flex: 1, minWidth: 0, minHeight: 0 },
}));
