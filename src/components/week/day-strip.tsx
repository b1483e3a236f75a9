import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import type { TimeRange } from '@/domain/job-time';
import { filterByDay, listWeekDays } from '@/domain/week';
import { GUTTER_WIDTH } from '@/domain/week-grid';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatCount } from '@/utils/format-text';
import { formatLongDay } from '@/utils/format-week';

import { MAX_GRID_FONT_SCALE } from './job-block-label';

const MAX_DOT_COUNT = 5;

interface DayStripProps {
  week: TimeRange;
  jobs: readonly JobSummary[];
  now: number;
  selectedDayIndex: number | null;
  /** Receives null when the selected day is pressed again. */
  onSelectDay(dayIndex: number | null): void;
}

/** The grid's column headers. A dot for each job reveals the ones that are scrolled out of view. */
export function DayStrip({ week, jobs, now, selectedDayIndex, onSelectDay }: DayStripProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.strip}>
      {listWeekDays(week).map((day, dayIndex) => {
        const dayJobs = filterByDay(jobs, day);
        const isToday = isSameDay(day.startAt, now);
        const isSelected = dayIndex === selectedDayIndex;

        return (
          <Touchable
            key={day.startAt}
            accessibilityLabel={`${formatLongDay(day.startAt)}, ${formatCount(dayJobs.length, 'job')}`}
            accessibilityHint={isSelected ? 'Shows the whole week' : 'Lists the day’s jobs and addresses'}
            aria-selected={isSelected}
            onPress={() => onSelectDay(isSelected ? null : dayIndex)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <Text size="xs" weight="medium" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
              {format(day.startAt, 'EEE')}
            </Text>
            <View style={[styles.date, isToday && styles.todayDate]}>
              <Text
                size="sm"
                weight="semibold"
                color={isToday ? 'onFill' : 'text'}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              >
                {format(day.startAt, 'd')}
              </Text>
            </View>
            <View style={styles.dots}>
              {dayJobs.slice(0, MAX_DOT_COUNT).map((job) => (
                <View key={job.id} style={styles.dot} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    paddingLeft: GUTTER_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedDay: { borderBottomColor: colors.primaryText, backgroundColor: colors.primaryTint },
  date: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.muted,
  },
  todayDate: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: SPACING.sm },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.secondaryText },
}));
