import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/ui/date-time-field';
import { Notice } from '@/components/ui/notice';
import { getDurationMinutes, type TimeRange } from '@/domain/job-time';
import { useNow } from '@/hooks/use-now';
import { formatDuration, formatTime } from '@/utils/format-date';

interface StartTimeFieldsProps {
  range: TimeRange;
  onChange(startAt: number): void;
}

export function StartTimeFields({ range, onChange }: StartTimeFieldsProps): ReactElement {
  const now = useNow();
  const endHint = `Takes ${formatDuration(getDurationMinutes(range))}, until ${formatTime(range.endAt)}`;

  return (
    <>
      <DateTimeField label="Date" mode="date" timestamp={range.startAt} onChange={onChange} />
      <DateTimeField label="Time" mode="time" hint={endHint} timestamp={range.startAt} onChange={onChange} />
      {range.endAt <= now && <Notice tone="warning" message="This time has already passed" />}
    </>
  );
}
