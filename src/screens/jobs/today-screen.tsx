import IconFilePlus from '@tabler/icons-react-native/IconFilePlus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconSun from '@tabler/icons-react-native/IconSun';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackupReminderCard } from '@/components/backup/backup-reminder-card';
import { AgendaJobCard } from '@/components/jobs/agenda-job-card';
import { AgendaSummaryCard } from '@/components/jobs/agenda-summary-card';
import { MissedJobsCard } from '@/components/jobs/missed-jobs-card';
import { QueryContent } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { SetupCard } from '@/components/settings/setup-card';
import { AllowanceCard } from '@/components/tier/allowance-card';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { toLocalDate } from '@/domain/local-date';
import { useDayAgendaQuery } from '@/hooks/use-jobs';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { DayAgenda } from '@/services/jobs/day-agenda';
import { SPACING } from '@/theme/tokens';

export function TodayScreen(): ReactElement {
  const navigation = useRootNavigation();
  const now = useNow();
  const agendaQuery = useDayAgendaQuery(toLocalDate(now));
  const newJobAction = { label: 'New job', icon: IconPlus, onPress: () => navigation.navigate('NewJob') };

  function renderAgenda(agenda: DayAgenda): ReactElement {
    const hasJobs = agenda.jobs.length > 0;

    return (
      <>
        <ScrollBody>
          {(hasJobs || agenda.collectedCents !== 0) && <AgendaSummaryCard agenda={agenda} />}
          {!hasJobs && <EmptyState icon={IconSun} title="No jobs today" action={newJobAction} />}
          {agenda.jobs.map((job) => (
            <AgendaJobCard
              key={job.id}
              job={job}
              now={now}
              isNext={job.id === agenda.nextJobId}
              hasPrimaryAction={job.id === agenda.primaryJobId}
            />
          ))}
          <MissedJobsCard jobs={agenda.missedJobs} now={now} />
          <BackupReminderCard />
          <AllowanceCard />
          <SetupCard />
          {hasJobs && <View style={styles.buttonClearance} />}
        </ScrollBody>
        {hasJobs && <FloatingButton {...newJobAction} />}
      </>
    );
  }

  return (
    <Screen
      title="Today"
      subtitle={format(now, 'EEEE, MMMM d')}
      headerActions={
        <>
          <IconButton icon={IconFilePlus} label="New quote" onPress={() => navigation.navigate('Quote')} />
          <IconButton icon={IconSettings} label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <QueryContent query={agendaQuery}>{renderAgenda}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttonClearance: { height: FLOATING_BUTTON_CLEARANCE - SPACING.xxl } });
