import IconListCheck from '@tabler/icons-react-native/IconListCheck';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { StepCircle } from '@/components/ui/step-indicator';
import { useNow } from '@/hooks/use-now';
import { useRunJobStep } from '@/hooks/use-run-job-step';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobOverview } from '@/services/jobs/job-overview';

import { buildProgressRows, type ProgressTarget } from './progress-rows';

export function JobProgressCard({ job }: { job: JobOverview }): ReactElement | null {
  const navigation = useRootNavigation();
  const runJobStep = useRunJobStep(job.id);
  const rows = buildProgressRows(job, useNow());

  async function openTarget(target: ProgressTarget): Promise<void> {
    if ('step' in target) await runJobStep(target.step);
    else if ('quoteId' in target) navigation.navigate('Quote', target);
    else navigation.navigate('Report', target);
  }

  if (rows.length === 0) return null;

  return (
    <SectionCard icon={IconListCheck} title="Progress">
      <Column>
        {rows.map(({ title, subtitle, isDone, target }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            leading={<StepCircle stepNumber={index + 1} state={isDone ? 'done' : 'upcoming'} />}
            onPress={target ? () => openTarget(target) : undefined}
          />
        ))}
      </Column>
    </SectionCard>
  );
}
