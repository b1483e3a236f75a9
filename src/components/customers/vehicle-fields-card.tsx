import IconCar from '@tabler/icons-react-native/IconCar';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { FieldFrame } from '@/components/ui/field-frame';
import { FormTextField } from '@/components/ui/form-text-field';
import { OptionGrid } from '@/components/ui/option-grid';
import { SectionCard } from '@/components/ui/section-card';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import { VEHICLE_SIZES, type VehicleSize } from '@/domain/vehicle';
import type { VehicleFormValues } from '@/schemas/vehicle-form';

/** The size, year, make and model of the form in the enclosing `FormProvider`. `children` are further fields. */
export function VehicleFieldsCard({ children }: { children?: ReactNode }): ReactElement {
  const { control } = useFormContext<Pick<VehicleFormValues, 'size' | 'year' | 'make' | 'model'>>();
  const { field: sizeField, fieldState: sizeState } = useController({ control, name: 'size' });

  return (
    <SectionCard icon={IconCar} title="Vehicle">
      <FieldFrame label="Size" hint="The size sets the package price." error={sizeState.error?.message}>
        <OptionGrid<VehicleSize>
          label="Size"
          values={VEHICLE_SIZES}
          getLabel={(size) => VEHICLE_SIZE_LABELS[size]}
          selectedValue={sizeField.value}
          onSelect={sizeField.onChange}
          columnCount={3}
        />
      </FieldFrame>
      <AdaptiveRow>
        <FormTextField control={control} name="year" label="Year" kind="integer" returnKeyType="next" fill />
        <FormTextField control={control} name="make" label="Make" kind="name" returnKeyType="next" fill />
      </AdaptiveRow>
      <FormTextField
        control={control}
        name="model"
        label="Model"
        kind="name"
        returnKeyType={children ? 'next' : 'done'}
      />
      {children}
    </SectionCard>
  );
}
