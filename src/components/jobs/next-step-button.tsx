import IconCalendarPlus from '@tabler/icons-react-native/IconCalendarPlus';
import IconCamera from '@tabler/icons-react-native/IconCamera';
import IconCash from '@tabler/icons-react-native/IconCash';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import type { IconComponent } from '@/components/ui/icon';
import { getNextJobStep, type JobStep } from '@/domain/job-step';
import { useRunJobStep } from '@/hooks/use-run-job-step';
import type { JobWithReports } from '@/services/jobs/job-overview';
import type { ControlSize } from '@/theme/tokens';

interface NextStepButtonProps {
  job: JobWithReports;
  variant?: 'primary' | 'outline';
  size?: ControlSize;
  style?: StyleProp<ViewStyle>;
}

const STEP_BUTTONS: Record<JobStep, { label: string; icon: IconComponent }> = {
  startCheckIn: { label: 'Start check-in', icon: IconCamera },
  resumeCheckIn: { label: 'Resume check-in', icon: IconCamera },
  startHandBack: { label: 'Start hand-back', icon: IconCamera },
  collectPayment: { label: 'Collect payment', icon: IconCash },
  bookAgain: { label: 'Book again', icon: IconCalendarPlus },
};

export function NextStepButton({ job, ...buttonProps }: NextStepButtonProps): ReactElement {
  const runJobStep = useRunJobStep(job.id);
  const step = getNextJobStep(job);

  return <Button {...buttonProps} {...STEP_BUTTONS[step]} onPress={() => runJobStep(step)} />;
}
