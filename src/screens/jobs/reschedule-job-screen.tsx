import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import { type ReactElement, useState } from 'react';

import { BookingSummaryCard } from '@/components/jobs/booking-summary-card';
import { OverlapNotice } from '@/components/jobs/overlap-notice';
import { StartTimeFields } from '@/components/jobs/start-time-fields';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { MOVED_AFTER_CHECK_IN_TEXT } from '@/constants/report-text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { createTimeRange, getDurationMinutes } from '@/domain/job-time';
import { useJobSummaryQuery, useRescheduleJob } from '@/hooks/use-jobs';
import { useSendJobText } from '@/hooks/use-send-job-text';
import type { RootScreenProps } from '@/navigation/route-types';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { showToast } from '@/stores/toast';

const TITLE = 'Reschedule';

function RescheduleForm({ job }: { job: JobSummary }): ReactElement {
  const navigation = useRootNavigation();
  const rescheduleJob = useRescheduleJob(job.id);
  const sendNewTime = useSendJobText('rescheduled');
  const [startAt, setStartAt] = useState(job.startAt);
  const range = createTimeRange(startAt, getDurationMinutes(job));
  const isDirty = startAt !== job.startAt;

  async function saveStartTime(): Promise<void> {
    const { isSuccess } = await rescheduleJob.run(startAt);
    if (!isSuccess) return;

    navigation.goBack();
    if (isDirty) showToast('Job moved', [{ label: 'Text customer', onPress: () => sendNewTime.run(job.id) }]);
  }

  return (
    <EditorLayout title={TITLE} isDirty={isDirty} submitLabel="Move job" onSubmit={saveStartTime}>
      <BookingSummaryCard order={job} />
      <SectionCard icon={IconCalendar} title="New time">
        <StartTimeFields range={range} onChange={setStartAt} />
        <OverlapNotice range={range} jobId={job.id} />
        {job.status === 'inProgress' && (
          <Notice
            tone="warning"
            message={`${MOVED_AFTER_CHECK_IN_TEXT} If the vehicle will be driven, cancel this job and book it again.`}
          />
        )}
      </SectionCard>
    </EditorLayout>
  );
}

export function RescheduleJobScreen({ route }: RootScreenProps<'RescheduleJob'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useJobSummaryQuery(route.params.jobId)}>
      {(job) => <RescheduleForm job={job} />}
    </QueryScreen>
  );
}
