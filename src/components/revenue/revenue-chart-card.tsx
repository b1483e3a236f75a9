import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { OptionGrid } from '@/components/ui/option-grid';
import { Text } from '@/components/ui/text';
import { PERIOD_UNIT_LABELS } from '@/constants/money-labels';
import { formatMoney } from '@/domain/money';
import type { Revenue } from '@/domain/revenue';
import { PERIOD_UNITS, type PeriodUnit } from '@/domain/revenue-period';
import { formatPeriod } from '@/utils/format-revenue';

import { RevenueChart } from './revenue-chart';

/** `offset` counts periods from the current one. */
export interface PeriodSelection {
  unit: PeriodUnit;
  offset: number;
}

interface RevenueChartCardProps {
  revenue: Revenue;
  selection: PeriodSelection;
  onSelect(selection: PeriodSelection): void;
}

export function RevenueChartCard({
  revenue,
  selection: { unit, offset },
  onSelect,
}: RevenueChartCardProps): ReactElement {
  const total = formatMoney(revenue.totalCents);

  return (
    <Card>
      <Row gap="xs">
        <IconButton
          icon={IconChevronLeft}
          label={`Previous ${unit}`}
          onPress={() => onSelect({ unit, offset: offset - 1 })}
        />
        <Column fill>
          <Text size="sm" color="secondaryText" align="center">
            {formatPeriod(revenue.period)}
          </Text>
          <Text
            size="xxl"
            weight="bold"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            accessibilityLabel={`Revenue, ${total}`}
          >
            {total}
          </Text>
        </Column>
        <IconButton
          icon={IconChevronRight}
          label={`Next ${unit}`}
          onPress={() => onSelect({ unit, offset: offset + 1 })}
        />
      </Row>
      <RevenueChart revenue={revenue} />
      <OptionGrid
        label="Period"
        values={PERIOD_UNITS}
        columnCount={PERIOD_UNITS.length}
        getLabel={(value) => PERIOD_UNIT_LABELS[value]}
        selectedValue={unit}
        onSelect={(value) => onSelect({ unit: value, offset: 0 })}
      />
    </Card>
  );
}
