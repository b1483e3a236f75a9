import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { ServicePackage } from '@/db/schema/catalog-tables';
import { formatMoney } from '@/domain/money';
import { VEHICLE_SIZES } from '@/domain/vehicle';
import { formatDuration } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

interface PackageSummaryCardProps {
  servicePackage: ServicePackage;
  onPress(): void;
}

export function PackageSummaryCard({ servicePackage, onPress }: PackageSummaryCardProps): ReactElement {
  const { name, description, durationMinutes, priceCentsBySize } = servicePackage;
  const prices = VEHICLE_SIZES.map((size) => ({
    label: VEHICLE_SIZE_LABELS[size],
    price: formatMoney(priceCentsBySize[size]),
  }));

  return (
    <Touchable
      accessibilityLabel={name}
      accessibilityHint={prices.map(({ label, price }) => `${label} ${price}`).join(', ')}
      onPress={onPress}
    >
      <Card>
        <ListRow
          title={name}
          subtitle={joinDetails([formatDuration(durationMinutes), description])}
          trailing={<Icon icon={IconChevronRight} color="secondaryText" />}
        />
        <Divider />
        <Row wrap>
          {prices.map(({ label, price }) => (
            <Column key={label} style={styles.price}>
              <Text size="xs" color="secondaryText">
                {label}
              </Text>
              <Text weight="semibold">{price}</Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ price: { minWidth: '30%' } });
