import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import type { Totals } from '@/domain/pricing';

/** The live total, for the footer of a screen with a `ServicePicker`. */
export function TotalRow({ totals }: { totals: Totals }): ReactElement {
  const total = formatMoney(totals.totalCents);
  const taxNote = totals.taxCents > 0 ? `Includes ${formatMoney(totals.taxCents)} tax` : undefined;

  return (
    <Row accessible accessibilityLabel={`Total, ${total}`} accessibilityHint={taxNote} aria-live="polite">
      <Column fill>
        <Text weight="semibold">Total</Text>
        {taxNote ? (
          <Text size="xs" color="secondaryText">
            {taxNote}
          </Text>
        ) : null}
      </Column>
      <Text size="xl" weight="bold" maxFontSizeMultiplier={1.4}>
        {total}
      </Text>
    </Row>
  );
}
