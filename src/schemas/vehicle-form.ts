import { z } from 'zod';

import { MAX_VEHICLE_YEAR, MIN_VEHICLE_YEAR, VEHICLE_SIZES } from '@/domain/vehicle';
import { isWellFormedVin, normalizeVin, VIN_LENGTH } from '@/domain/vin';

import { customerFormSchema } from './customer-form';
import { createOptionalIntegerField, createTextField } from './fields';

const vinField = z
  .string()
  .overwrite(normalizeVin)
  .refine((vin) => !/[IOQ]/.test(vin), 'A VIN never has the letter I, O or Q. Look for a 1 or a 0')
  .refine((vin) => vin === '' || isWellFormedVin(vin), `A VIN has ${VIN_LENGTH} letters and digits`);

export const vehicleFormSchema = z.object({
  size: z.enum(VEHICLE_SIZES).nullable().pipe(z.enum(VEHICLE_SIZES, 'Choose a size')),
  year: createOptionalIntegerField(MIN_VEHICLE_YEAR, MAX_VEHICLE_YEAR, 'Enter a year like 2021'),
  make: createTextField(),
  model: createTextField(),
  color: createTextField(),
  plate: createTextField().toUpperCase(),
  vin: vinField,
});

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

/** The short form that creates a customer and a vehicle together. */
export const quickAddFormSchema = z.object({
  ...customerFormSchema.pick({ name: true, phone: true, email: true, address: true }).shape,
  ...vehicleFormSchema.pick({ size: true, year: true, make: true, model: true }).shape,
});
