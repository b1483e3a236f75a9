import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { DayAgenda } from '@/services/jobs/day-agenda';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { formatCount } from '@/utils/format-text';

export function AgendaSummaryCard({ agenda }: { agenda: DayAgenda }): ReactElement {
  const isLargeText = useIsLargeText();
  const expectedText = formatMoney(agenda.expectedCents);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Column accessible accessibilityLabel={`Expected today, ${expectedText}`}>
          <Text size="sm" color="secondaryText">
            Expected today
          </Text>
          <Text size="xxl" weight="bold">
            {expectedText}
          </Text>
        </Column>
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text weight="semibold">{formatCount(agenda.jobs.length, 'job')}</Text>
          <Text size="sm" color="secondaryText">
            {formatMoney(agenda.collectedCents)} collected
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
