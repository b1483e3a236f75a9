import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import type { Vehicle } from '@/db/schema/customer-tables';
import { useSaveVehicle } from '@/hooks/use-vehicles';
import { vehicleFormSchema, type VehicleFormValues } from '@/schemas/vehicle-form';

import { VehicleFieldsCard } from './vehicle-fields-card';
import { VinFieldCard } from './vin-field-card';

interface VehicleFormProps {
  title: string;
  customerId: string;
  /** Absent for a new vehicle. */
  vehicle?: Vehicle;
  onSaved(saved: CustomerVehicle): void;
}

function toFormValues(vehicle: Vehicle | undefined): VehicleFormValues {
  return {
    size: vehicle?.size ?? null,
    year: String(vehicle?.year ?? ''),
    make: vehicle?.make ?? '',
    model: vehicle?.model ?? '',
    color: vehicle?.color ?? '',
    plate: vehicle?.plate ?? '',
    vin: vehicle?.vin ?? '',
  };
}

export function VehicleForm({ title, customerId, vehicle, onSaved }: VehicleFormProps): ReactElement {
  const saveVehicle = useSaveVehicle(customerId, vehicle?.id);
  const form = useForm({ resolver: zodResolver(vehicleFormSchema), defaultValues: toFormValues(vehicle) });
  const { isDirty, errors } = form.formState;

  const submitForm = form.handleSubmit(async (details) => {
    const outcome = await saveVehicle.run(details);
    if (outcome.isSuccess) onSaved(outcome.result);
  });

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={title}
        isDirty={isDirty}
        summary={errors.size && <Notice tone="danger" message="The vehicle needs a size." />}
        onSubmit={submitForm}
      >
        <VinFieldCard />
        <VehicleFieldsCard>
          <AdaptiveRow>
            <FormTextField
              control={form.control}
              name="color"
              label="Color"
              kind="name"
              returnKeyType="next"
              fill
            />
            <FormTextField control={form.control} name="plate" label="Plate" kind="code" fill />
          </AdaptiveRow>
        </VehicleFieldsCard>
      </EditorLayout>
    </FormProvider>
  );
}
