import IconScan from '@tabler/icons-react-native/IconScan';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { OptionGrid } from '@/components/ui/option-grid';
import { TextField } from '@/components/ui/text-field';
import { normalizeVin } from '@/domain/vin';
import { useScreenResult } from '@/hooks/use-screen-result';
import { useDecodeVin } from '@/hooks/use-vin';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { VehicleFormValues } from '@/schemas/vehicle-form';
import { vinListeners } from '@/stores/screen-results';

import { VinWarning } from './vin-warning';

/** The VIN of the form in the enclosing `FormProvider`. A complete VIN fills an empty year and make. */
export function VinFieldCard(): ReactElement {
  const navigation = useRootNavigation();
  const { control, getValues, setValue } = useFormContext<VehicleFormValues>();
  const {
    field: { ref, value: vinText, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'vin' });
  const selectedMake = useWatch({ control, name: 'make' });
  const decodeVin = useDecodeVin();
  const requestId = useScreenResult(vinListeners, changeVin);
  const { makes: makeChoices } = decodeVin(vinText);

  function fillEmptyField(name: 'year' | 'make', text: string): void {
    if (getValues(name).trim() === '') setValue(name, text, { shouldDirty: true });
  }

  function changeVin(text: string): void {
    const { modelYear, makes } = decodeVin(text);
    const onlyMake = makes.length === 1 ? makes[0] : undefined;

    onChange(text);
    if (modelYear !== null) fillEmptyField('year', String(modelYear));
    if (onlyMake) fillEmptyField('make', onlyMake);
  }

  return (
    <Card>
      <TextField
        ref={ref}
        label="VIN"
        kind="code"
        hint="Optional. It fills in the year and make."
        value={vinText}
        error={fieldState.error?.message}
        onChangeText={changeVin}
        onBlur={onBlur}
      />
      <VinWarning vin={normalizeVin(vinText)} />
      {makeChoices.length > 1 && (
        <FieldFrame label="Which make is it?">
          <OptionGrid
            label="Which make is it?"
            values={makeChoices}
            getLabel={(make) => make}
            selectedValue={selectedMake}
            onSelect={(make) => setValue('make', make, { shouldDirty: true })}
            columnCount={makeChoices.length}
          />
        </FieldFrame>
      )}
      <Button
        variant="outline"
        icon={IconScan}
        label="Scan VIN"
        onPress={() => navigation.navigate('VinScanner', { requestId })}
      />
    </Card>
  );
}
