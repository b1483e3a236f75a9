import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeRange } from '@/domain/job-time';
import { getMinuteOfDay } from '@/domain/week';
import { convertMinutesToPoints, GUTTER_WIDTH } from '@/domain/week-grid';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const DOT_SIZE = 10;

interface CurrentTimeLineProps {
  week: TimeRange;
  now: number;
  dayWidth: number;
}

export function CurrentTimeLine({ week, now, dayWidth }: CurrentTimeLineProps): ReactElement | null {
  const styles = useStyles();
  if (now < week.startAt || now >= week.endAt) return null;

  const frame = {
    left: GUTTER_WIDTH + differenceInCalendarDays(now, week.startAt) * dayWidth,
    top: convertMinutesToPoints(getMinuteOfDay(now)),
    width: dayWidth,
  };

  return (
    <View testID="current-time-line" style={[styles.line, frame]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.destructiveText,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.destructiveText,
  },
}));
