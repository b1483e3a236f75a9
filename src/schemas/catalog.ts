import { z } from 'zod';

import { MINUTES_PER_HOUR } from '@/domain/time-units';
import { VEHICLE_SIZES } from '@/domain/vehicle';

import { createOptionalIntegerField, createTextField, moneyField } from './fields';

const MAX_DESCRIPTION_LENGTH = 300;
const MIN_DURATION_MINUTES = 15;
const MAX_DURATION_HOURS = 24;
const MAX_DURATION_MINUTES = MAX_DURATION_HOURS * MINUTES_PER_HOUR;

const nameField = createTextField().min(1, 'Enter a name');

/** Typed hours and minutes to minutes. Either can be blank, so `90` minutes equals `1` hour `30` minutes. */
const durationField = z
  .object({
    hours: createOptionalIntegerField(
      0,
      MAX_DURATION_HOURS,
      `Enter whole hours, up to ${MAX_DURATION_HOURS}`,
    ),
    minutes: createOptionalIntegerField(0, MAX_DURATION_MINUTES, 'Enter whole minutes, like 30'),
  })
  .transform(({ hours, minutes }) => (hours ?? 0) * MINUTES_PER_HOUR + (minutes ?? 0))
  .refine((minutes) => minutes >= MIN_DURATION_MINUTES && minutes <= MAX_DURATION_MINUTES, {
    path: ['hours'],
    message: `Enter ${MIN_DURATION_MINUTES} minutes to ${MAX_DURATION_HOURS} hours`,
  });

export const packageFormSchema = z
  .object({
    name: nameField,
    description: createTextField(MAX_DESCRIPTION_LENGTH),
    prices: z.record(z.enum(VEHICLE_SIZES), moneyField),
    duration: durationField,
  })
  .transform(({ prices, duration, ...fields }) => ({
    ...fields,
    priceCentsBySize: prices,
    durationMinutes: duration,
  }));

export const addOnFormSchema = z
  .object({ name: nameField, price: moneyField })
  .transform(({ name, price }) => ({ name, priceCents: price }));

export type PackageFormValues = z.input<typeof packageFormSchema>;
