import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { DayAgenda } from '@/services/jobs/day-agenda';
import { formatCount } from '@/utils/format-text';

export function AgendaSummaryCard({ agenda }: { agenda: DayAgenda }): ReactElement {
  const expectedText = formatMoney(agenda.expectedCents);

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Column accessible accessibilityLabel={`Expected today, ${expectedText}`}>
          <Text size="sm" color="secondaryText">
            Expected today
          </Text>
          <Text size="xxl" weight="bold" maxFontSizeMultiplier={1.4}>
            {expectedText}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text weight="semibold">{formatCount(agenda.jobs.length, 'job')}</Text>
          <Text size="sm" color="secondaryText">
            {formatMoney(agenda.collectedCents)} collected
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
