import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/switch-row';
import { useMirrorStateQuery, useSetMirrorEnabled } from '@/hooks/use-calendar-mirror';

const PROBLEM_DESCRIPTIONS = {
  permissionDenied: 'Turned off because calendar access wasn’t allowed.',
  updateFailed: 'Couldn’t update your calendar. Curbshine will try again.',
} as const;

export function CalendarMirrorSwitch(): ReactElement {
  const { data: state } = useMirrorStateQuery();
  const setMirrorEnabled = useSetMirrorEnabled();

  return (
    <SwitchRow
      label="Show jobs in my calendar"
      description={state?.problem ? PROBLEM_DESCRIPTIONS[state.problem] : undefined}
      isOn={state?.isEnabled ?? false}
      onChange={setMirrorEnabled}
    />
  );
}
