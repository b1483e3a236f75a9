import IconBell from '@tabler/icons-react-native/IconBell';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';

import { OptionGrid } from '@/components/ui/option-grid';
import { SectionCard } from '@/components/ui/section-card';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { useSetReturnInterval } from '@/hooks/use-customers';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/stores/toast';
import { formatCount, getFirstName } from '@/utils/format-text';

const INTERVAL_DAY_COUNTS = [14, 30, 60, 90];
const OFFER_DURATION_HOURS = 24;

/** Offers a return interval for a day after the job is completed, if the customer has none. */
export function ReturnIntervalCard({ job }: { job: JobSummary }): ReactElement | null {
  const now = useNow();
  const setReturnInterval = useSetReturnInterval(job.customerId);
  const firstName = getFirstName(job.customer.name);
  const completion = job.events.find((event) => event.status === 'completed');
  const isRecentlyCompleted =
    completion && differenceInHours(now, completion.occurredAt) < OFFER_DURATION_HOURS;

  async function saveInterval(dayCount: number): Promise<void> {
    const { isSuccess } = await setReturnInterval.run(dayCount);

    if (isSuccess) showToast(`${firstName} is due back every ${formatCount(dayCount, 'day')}`);
  }

  if (!isRecentlyCompleted || job.customer.returnIntervalDays !== null) return null;

  return (
    <SectionCard icon={IconBell} title={`When is ${firstName} due back?`}>
      <OptionGrid
        label="Return interval"
        values={INTERVAL_DAY_COUNTS}
        getLabel={(dayCount) => formatCount(dayCount, 'day')}
        selectedValue={null}
        onSelect={saveInterval}
        columnCount={INTERVAL_DAY_COUNTS.length}
      />
    </SectionCard>
  );
}
