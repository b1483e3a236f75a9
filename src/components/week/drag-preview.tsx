import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Animated, { type AnimatedRef, useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { getDurationMinutes, type TimeRange } from '@/domain/job-time';
import { DAYS_PER_WEEK, getSlotTime, MINUTES_PER_DAY, type WeekSlot } from '@/domain/week';
import { convertMinutesToPoints, GUTTER_WIDTH, isSameSlot } from '@/domain/week-grid';
import { getDragSlot, type GridValues, useEdgeScroll } from '@/hooks/use-job-drag';
import { useServices } from '@/hooks/use-services';
import { FILL_COLORS } from '@/theme/colors';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatWeekdayTime } from '@/utils/format-week';

import { JobBlockLabel } from './job-block-label';

const LABEL_WIDTH = 136;
const LABEL_HEIGHT = 32;
const LABEL_MARGIN = SPACING.xs;

interface DragTimeLabelProps {
  job: JobSummary;
  week: TimeRange;
  gridValues: GridValues;
}

interface DragPreviewProps extends DragTimeLabelProps {
  dayWidth: number;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** A component of its own, so that each 15-minute step renders nothing else. */
function DragTimeLabel({ job, week, gridValues: { drag } }: DragTimeLabelProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const [startAt, setStartAt] = useState(job.startAt);

  function showSlot(slot: WeekSlot): void {
    setStartAt(getSlotTime(week, slot));
    haptics.playFeedback('selection');
  }

  useAnimatedReaction(
    () => {
      const state = drag.get();
      return state && getDragSlot(state);
    },
    (slot, previousSlot) => {
      if (slot && !(previousSlot && isSameSlot(slot, previousSlot))) scheduleOnRN(showSlot, slot);
    },
  );

  // Above the block, clear of the finger, and always inside the viewport.
  const positionStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (state === null) return { opacity: 0 };

    const { dayIndex, minuteOfDay } = getDragSlot(state);
    const centeredX = GUTTER_WIDTH + (dayIndex + 0.5) * state.dayWidth - LABEL_WIDTH / 2;
    const maxX = GUTTER_WIDTH + DAYS_PER_WEEK * state.dayWidth - LABEL_WIDTH - LABEL_MARGIN;
    const aboveBlockY = convertMinutesToPoints(minuteOfDay) - LABEL_HEIGHT - LABEL_MARGIN;
    const translateX = Math.max(LABEL_MARGIN, Math.min(centeredX, maxX));
    const translateY = Math.max(aboveBlockY, state.scrollOffset + LABEL_MARGIN);

    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });

  return (
    <Animated.View style={[styles.timeLabel, positionStyle]}>
      <Text weight="bold" maxFontSizeMultiplier={1} style={styles.timeText}>
        {formatWeekdayTime(startAt)}
      </Text>
    </Animated.View>
  );
}

/** The dragged job at the slot where it would be dropped. */
export function DragPreview({ job, week, gridValues, dayWidth, scrollRef }: DragPreviewProps): ReactElement {
  const styles = useStyles();
  const { drag } = gridValues;
  const height = convertMinutesToPoints(Math.min(getDurationMinutes(job), MINUTES_PER_DAY));

  useEdgeScroll(gridValues, scrollRef);

  const positionStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (state === null) return { opacity: 0 };

    const { dayIndex, minuteOfDay } = getDragSlot(state);
    const translateX = GUTTER_WIDTH + dayIndex * state.dayWidth;

    return { opacity: 1, transform: [{ translateX }, { translateY: convertMinutesToPoints(minuteOfDay) }] };
  });

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.block, { width: dayWidth, height }, positionStyle]}>
        <JobBlockLabel job={job} width={dayWidth} hasTime={false} />
      </Animated.View>
      <DragTimeLabel job={job} week={week} gridValues={gridValues} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  block: {
    position: 'absolute',
    borderRadius: RADIUS.control,
    backgroundColor: FILL_COLORS.active,
    boxShadow: SHADOW.floating,
  },
  timeLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  timeText: { color: colors.card },
}));
