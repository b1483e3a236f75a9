import IconCalendarDot from '@tabler/icons-react-native/IconCalendarDot';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { isSameYear } from 'date-fns/isSameYear';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { CalendarMirrorSwitch } from '@/components/week/calendar-mirror-switch';
import { DayJobList } from '@/components/week/day-job-list';
import { DayStrip } from '@/components/week/day-strip';
import { WeekGrid } from '@/components/week/week-grid';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import type { TimeRange } from '@/domain/job-time';
import { formatMoney } from '@/domain/money';
import { getDayRange, getWeekRange } from '@/domain/week';
import { useIsLandscapePhone } from '@/hooks/use-is-landscape-phone';
import { useNow } from '@/hooks/use-now';
import { useWeekJobsQuery } from '@/hooks/use-week-jobs';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { SPACING } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { createStylesHook } from '@/theme/use-theme';
import { formatCount, joinDetails } from '@/utils/format-text';
import { formatWeekRange } from '@/utils/format-week';

/** A job that spans two weeks counts in the one where it starts. */
function summarizeWeek(week: TimeRange, jobs: readonly JobSummary[]): string {
  if (jobs.length === 0) return 'No jobs';

  const startingJobs = jobs.filter((job) => job.startAt >= week.startAt);
  const totalCents = startingJobs.reduce((total, job) => total + job.totals.totalCents, 0);
  return joinDetails([formatCount(startingJobs.length, 'job'), formatMoney(totalCents)]);
}

export function WeekScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isLandscapePhone = useIsLandscapePhone();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const [weekOffset, setWeekOffset] = useState(0);
  const [selectedDayIndex, setSelectedDayIndex] = useState<number | null>(null);

  const week = getWeekRange(now, weekOffset);
  const weekQuery = useWeekJobsQuery(week);
  const yearText = isSameYear(week.startAt, now) ? null : String(new Date(week.startAt).getFullYear());

  function showWeek(offset: number): void {
    setWeekOffset(offset);
    setSelectedDayIndex(null);
  }

  return (
    <Screen
      title={formatWeekRange(week)}
      subtitle={joinDetails([yearText, weekQuery.data ? summarizeWeek(week, weekQuery.data) : '…'])}
      headerActions={
        <>
          <IconButton icon={IconChevronLeft} label="Previous week" onPress={() => showWeek(weekOffset - 1)} />
          <IconButton icon={IconCalendarDot} label="This week" onPress={() => showWeek(0)} />
          <IconButton icon={IconChevronRight} label="Next week" onPress={() => showWeek(weekOffset + 1)} />
        </>
      }
    >
      <DayStrip
        week={week}
        jobs={weekQuery.data ?? []}
        now={now}
        selectedDayIndex={selectedDayIndex}
        onSelectDay={setSelectedDayIndex}
      />
      {selectedDayIndex === null ? (
        <View style={styles.grid}>
          <QueryContent query={weekQuery}>
            {(jobs) => <WeekGrid key={week.startAt} week={week} jobs={jobs} now={now} />}
          </QueryContent>
          {weekQuery.data?.length === 0 && weekOffset === 0 && (
            <FloatingButton label="New job" onPress={() => navigation.navigate('NewJob')} />
          )}
        </View>
      ) : (
        <DayJobList
          day={getDayRange(week, selectedDayIndex)}
          weekQuery={weekQuery}
          now={now}
          onClose={() => setSelectedDayIndex(null)}
        />
      )}
      {/* Settings has the same switch, so it gives way when the grid needs the height. */}
      {!isLandscapePhone && !isLargeText && (
        <View style={styles.footer}>
          <CalendarMirrorSwitch />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flex: 1, backgroundColor: colors.card },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
