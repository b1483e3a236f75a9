import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { chooseOption } from '@/stores/dialog-store';
import { formatCount, joinDetails } from '@/utils/format-text';

interface ReturnIntervalCardProps {
  days: number | null;
  description: string;
  onChange(days: number | null): unknown;
}

const INTERVAL_CHOICES = [14, 30, 60, 90, 180, null];

function formatInterval(days: number | null): string {
  return days === null ? 'No return reminder' : `Due back every ${formatCount(days, 'day')}`;
}

export function ReturnIntervalCard({ days, description, onChange }: ReturnIntervalCardProps): ReactElement {
  async function chooseInterval(): Promise<void> {
    const choice = await chooseOption({
      title: 'Return interval',
      // Wrapped, because a null result means that the dialog was cancelled.
      options: INTERVAL_CHOICES.map((choiceDays) => ({
        label: formatInterval(choiceDays),
        value: { days: choiceDays },
      })),
    });
    if (choice) await onChange(choice.days);
  }

  return (
    <Card variant="row">
      <ListRow
        icon={IconBell}
        title={formatInterval(days)}
        subtitle={description}
        accessibilityLabel="Change return interval"
        accessibilityHint={joinDetails([formatInterval(days), description])}
        onPress={chooseInterval}
      />
    </Card>
  );
}
