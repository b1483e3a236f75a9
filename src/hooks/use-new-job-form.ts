import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';

import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { createTimeRange, type TimeRange } from '@/domain/job-time';
import { calculateTotals, type Totals } from '@/domain/pricing';
import type { JobDetails } from '@/schemas/job-details';
import type { NewJobDefaults } from '@/services/jobs/new-job-defaults';
import { showErrorToast } from '@/stores/toast';

import { useBookJob } from './use-booking';
import { useJobDetailsForm } from './use-job-details-form';
import { useNow } from './use-now';
import { type ServiceForm, useServiceSelection } from './use-service-selection';

const MISSING_VEHICLE_MESSAGE = 'Choose a vehicle for this job';

interface NewJobForm {
  vehicleId: string | null;
  vehicleError: string | undefined;
  selectVehicle(customerVehicle: CustomerVehicle): void;
  startsNow: boolean;
  setStartsNow(startsNow: boolean): void;
  range: TimeRange;
  setStartAt(startAt: number): void;
  serviceForm: ServiceForm;
  totals: Totals;
  detailsControl: Control<JobDetails>;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm(): Promise<unknown>;
}

export function useNewJobForm(defaults: NewJobDefaults): NewJobForm {
  const now = useNow();
  const bookJob = useBookJob();
  const [initialValues] = useState(defaults);
  const [customerVehicle, setCustomerVehicle] = useState(defaults.customerVehicle);
  const [vehicleError, setVehicleError] = useState<string>();
  const [startsNow, setStartsNow] = useState(defaults.isWalkUp);
  const [startAt, setStartAt] = useState(defaults.startAt);
  const serviceForm = useServiceSelection({
    catalog: defaults.catalog,
    size: customerVehicle?.vehicle.size ?? null,
    initialLines: defaults.lines,
    initialDurationMinutes: defaults.durationMinutes,
  });
  const { control, durationMinutes, formState, getValues, handleSubmit, setValue } = useJobDetailsForm({
    address: defaults.address,
    durationMinutes: defaults.durationMinutes,
    notes: '',
  });

  // Picking a package resets the duration to that package's.
  useEffect(() => {
    setValue('durationMinutes', serviceForm.durationMinutes);
  }, [serviceForm.durationMinutes, setValue]);

  function selectVehicle(selection: CustomerVehicle): void {
    const previousCustomer = customerVehicle?.customer;
    const isOtherCustomer = selection.customer.id !== (previousCustomer?.id ?? initialValues.customerId);
    const prefilledAddresses = ['', initialValues.address, previousCustomer?.address];

    if (isOtherCustomer && prefilledAddresses.includes(getValues('address'))) {
      setValue('address', selection.customer.address);
    }
    setCustomerVehicle(selection);
    setVehicleError(undefined);
  }

  async function saveJob(details: JobDetails): Promise<void> {
    if (!customerVehicle) {
      setVehicleError(MISSING_VEHICLE_MESSAGE);
      // The vehicle card can be scrolled out of view.
      showErrorToast(MISSING_VEHICLE_MESSAGE);
      return;
    }
    if (!serviceForm.validateLines()) return;

    await bookJob({
      ...details,
      vehicleId: customerVehicle.vehicle.id,
      lines: serviceForm.lines,
      startAt: startsNow ? 'now' : startAt,
    });
  }

  return {
    vehicleId: customerVehicle?.vehicle.id ?? null,
    vehicleError,
    selectVehicle,
    startsNow,
    setStartsNow,
    range: createTimeRange(startsNow ? now : startAt, durationMinutes),
    setStartAt,
    serviceForm,
    totals: calculateTotals(serviceForm.lines, defaults.taxRateMilliPercent),
    detailsControl: control,
    isDirty:
      formState.isDirty ||
      serviceForm.isDirty ||
      customerVehicle !== initialValues.customerVehicle ||
      startAt !== initialValues.startAt,
    isSubmitting: formState.isSubmitting,
    submitForm: handleSubmit(saveJob),
  };
}
