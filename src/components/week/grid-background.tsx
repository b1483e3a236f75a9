import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { TimeRange } from '@/domain/job-time';
import { getSlotTime, listWeekDays, MINUTES_PER_DAY } from '@/domain/week';
import { convertMinutesToPoints, GUTTER_WIDTH, HOUR_HEIGHT } from '@/domain/week-grid';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { RADIUS, SPACING, TEXT_SIZE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const FREE_SLOT_MINUTES = 30;
const FREE_SLOT_HEIGHT = convertMinutesToPoints(FREE_SLOT_MINUTES);
const LABELLED_HOURS = Array.from({ length: 24 }, (_, index) => index + 1);

interface DayColumnProps {
  week: TimeRange;
  dayIndex: number;
  isToday: boolean;
}

/** `9a` or `12p` */
function formatHour(hour: number): string {
  return `${hour % 12 || 12}${hour % 24 < 12 ? 'a' : 'p'}`;
}

function DayColumn({ week, dayIndex, isToday }: DayColumnProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const [minuteOfDay, setMinuteOfDay] = useState(0);

  function selectSlot({ nativeEvent }: GestureResponderEvent): void {
    setMinuteOfDay(Math.floor(nativeEvent.locationY / FREE_SLOT_HEIGHT) * FREE_SLOT_MINUTES);
  }

  return (
    <Pressable
      testID={`day-column-${dayIndex}`}
      onPressIn={selectSlot}
      onPress={() => navigation.navigate('NewJob', { startAt: getSlotTime(week, { dayIndex, minuteOfDay }) })}
      style={[styles.column, isToday && styles.todayColumn]}
    >
      {({ pressed }) =>
        pressed && <View style={[styles.slot, { top: convertMinutesToPoints(minuteOfDay) }]} />
      }
    </Pressable>
  );
}

/** The hour lines and free slots. Screen readers skip them and book from the day list. */
export function GridBackground({ week, now }: { week: TimeRange; now: number }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.background}>
      {listWeekDays(week).map((day, dayIndex) => (
        <DayColumn key={day.startAt} week={week} dayIndex={dayIndex} isToday={isSameDay(day.startAt, now)} />
      ))}
      {LABELLED_HOURS.map((hour) => (
        <View key={hour} style={[styles.hourRow, { top: hour * HOUR_HEIGHT - TEXT_SIZE.xs.lineHeight / 2 }]}>
          <Text
            size="xs"
            color="secondaryText"
            align="right"
            maxFontSizeMultiplier={1}
            style={styles.hourLabel}
          >
            {formatHour(hour)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    flexDirection: 'row',
    height: convertMinutesToPoints(MINUTES_PER_DAY),
    paddingLeft: GUTTER_WIDTH,
  },
  column: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.muted },
  todayColumn: { backgroundColor: colors.primaryTint },
  slot: {
    height: FREE_SLOT_HEIGHT,
    borderWidth: 2,
    borderColor: colors.primaryText,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  hourRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  hourLabel: { width: GUTTER_WIDTH, paddingRight: SPACING.xs },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
