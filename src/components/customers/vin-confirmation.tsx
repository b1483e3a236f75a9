import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useDecodeVin } from '@/hooks/use-vin';
import { joinDetails } from '@/utils/format-text';

import { VinWarning } from './vin-warning';

interface VinConfirmationProps {
  vin: string;
  onConfirm(): void;
  onRetry(): void;
}

export function VinConfirmation({ vin, onConfirm, onRetry }: VinConfirmationProps): ReactElement {
  const decodeVin = useDecodeVin();
  const { modelYear, makes } = decodeVin(vin);

  return (
    <Column gap="md">
      <Column gap="xs" aria-live="polite">
        <Text color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
          Does this match the vehicle?
        </Text>
        <Text
          size="xl"
          weight="bold"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
        >
          {vin}
        </Text>
        <Text weight="medium" align="center" maxFontSizeMultiplier={1.3}>
          {joinDetails([modelYear?.toString(), makes.join(' or ')])}
        </Text>
      </Column>
      <VinWarning vin={vin} />
      <Row align="stretch">
        <Button fill size="large" variant="outline" label="Scan again" onPress={onRetry} />
        <Button fill size="large" icon={IconCheck} label="Use VIN" onPress={onConfirm} />
      </Row>
    </Column>
  );
}
