import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { Revenue } from '@/domain/revenue';
import { SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatAxisLabel, formatCompactMoney, formatIntervalName } from '@/utils/format-revenue';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
const LABEL_ROWS_HEIGHT = 40;
const LABEL_PROPS = { size: 'xs', align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

/** An interval whose refunds exceed its payments has a red bar. */
export function RevenueChart({ revenue: { period, intervals } }: { revenue: Revenue }): ReactElement {
  const styles = useStyles();
  const maxCents = Math.max(1, ...intervals.map((interval) => Math.abs(interval.cents)));
  // Twelve bars leave no room for the symbol on a phone.
  const currencySymbol = period.unit === 'year' ? '' : '$';

  return (
    <View style={styles.chart}>
      {intervals.map((interval) => (
        <Column
          key={interval.startAt}
          fill
          gap="xs"
          accessible
          role="img"
          accessibilityLabel={`${formatIntervalName(period.unit, interval)}, ${formatMoney(interval.cents)}`}
        >
          {interval.cents !== 0 && (
            <View style={styles.valueLabel}>
              <Text {...LABEL_PROPS} color={interval.cents < 0 ? 'destructiveText' : 'text'}>
                {formatCompactMoney(interval.cents, currencySymbol)}
              </Text>
            </View>
          )}
          <View
            style={[
              styles.bar,
              interval.cents < 0 && styles.negativeBar,
              interval.cents === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * Math.abs(interval.cents)) / maxCents) },
            ]}
          />
          <Text {...LABEL_PROPS} color="secondaryText">
            {formatAxisLabel(period.unit, interval)}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', minHeight: MAX_BAR_HEIGHT + LABEL_ROWS_HEIGHT },
  // Overlaps the adjacent columns, so that a long amount is not truncated.
  valueLabel: { marginHorizontal: -SPACING.sm },
  bar: {
    width: '78%',
    alignSelf: 'center',
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
    backgroundColor: colors.chartBar,
  },
  negativeBar: { backgroundColor: colors.destructiveText },
  emptyBar: { backgroundColor: colors.controlBorder },
}));
