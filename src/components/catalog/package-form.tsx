import { zodResolver } from '@hookform/resolvers/zod';
import IconCar from '@tabler/icons-react-native/IconCar';
import IconClock from '@tabler/icons-react-native/IconClock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import type { ServicePackage } from '@/db/schema/catalog-tables';
import { formatDecimalAmount } from '@/domain/money';
import { MINUTES_PER_HOUR } from '@/domain/time-units';
import { VEHICLE_SIZES } from '@/domain/vehicle';
import { useDeletePackage, useSavePackage } from '@/hooks/use-catalog';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { packageFormSchema, type PackageFormValues } from '@/schemas/catalog';
import { splitIntoChunks } from '@/utils/collections';

import { confirmCatalogDeletion } from './confirm-catalog-deletion';

const NEW_PACKAGE_DURATION_MINUTES = 120;
const SIZE_ROWS = splitIntoChunks(VEHICLE_SIZES, 2);

function getDefaultValues(servicePackage: ServicePackage | undefined): PackageFormValues {
  const durationMinutes = servicePackage?.durationMinutes ?? NEW_PACKAGE_DURATION_MINUTES;
  const priceEntries = VEHICLE_SIZES.map((size) => [
    size,
    servicePackage ? formatDecimalAmount(servicePackage.priceCentsBySize[size]) : '',
  ]);

  return {
    name: servicePackage?.name ?? '',
    description: servicePackage?.description ?? '',
    prices: Object.fromEntries(priceEntries),
    duration: {
      hours: String(Math.floor(durationMinutes / MINUTES_PER_HOUR)),
      minutes: String(durationMinutes % MINUTES_PER_HOUR),
    },
  };
}

export function PackageForm({ servicePackage }: { servicePackage?: ServicePackage }): ReactElement {
  const navigation = useRootNavigation();
  const saveMutation = useSavePackage();
  const deleteMutation = useDeletePackage();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(packageFormSchema),
    defaultValues: getDefaultValues(servicePackage),
  });

  const submitForm = handleSubmit(async (fields) => {
    if ((await saveMutation.run({ ...fields, id: servicePackage?.id })).isSuccess) navigation.goBack();
  });

  async function deletePackage({ id, name }: ServicePackage): Promise<void> {
    if (!(await confirmCatalogDeletion(name))) return;
    if ((await deleteMutation.run(id)).isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout
      title={servicePackage ? 'Edit package' : 'New package'}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      destructiveAction={
        servicePackage && { label: 'Delete package', onPress: () => deletePackage(servicePackage) }
      }
    >
      <Card>
        <FormTextField control={control} name="name" label="Name" returnKeyType="next" />
        <FormTextField control={control} name="description" label="What’s included" kind="note" />
      </Card>
      <SectionCard icon={IconCar} title="Price by vehicle size">
        {SIZE_ROWS.map((sizes) => (
          <AdaptiveRow key={sizes[0]}>
            {sizes.map((size) => (
              <FormTextField
                key={size}
                control={control}
                name={`prices.${size}`}
                label={VEHICLE_SIZE_LABELS[size]}
                kind="money"
                returnKeyType="next"
                fill
              />
            ))}
          </AdaptiveRow>
        ))}
        {servicePackage && <Notice message="Existing quotes, jobs and invoices keep their prices." />}
      </SectionCard>
      <SectionCard icon={IconClock} title="Time to book">
        <AdaptiveRow>
          <FormTextField
            control={control}
            name="duration.hours"
            label="Hours"
            kind="integer"
            returnKeyType="next"
            fill
          />
          <FormTextField control={control} name="duration.minutes" label="Minutes" kind="integer" fill />
        </AdaptiveRow>
      </SectionCard>
    </EditorLayout>
  );
}
