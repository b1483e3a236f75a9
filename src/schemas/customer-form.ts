import { z } from 'zod';

import { emailField, phoneField } from './contact-fields';
import { createOptionalIntegerField, createTextField, MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH } from './fields';

const MAX_RETURN_INTERVAL_DAYS = 730;

export const customerFormSchema = z.object({
  name: createTextField().min(1, 'Enter a name'),
  phone: phoneField,
  email: emailField,
  address: createTextField(MAX_ADDRESS_LENGTH),
  notes: createTextField(MAX_NOTE_LENGTH),
  returnIntervalDays: createOptionalIntegerField(
    1,
    MAX_RETURN_INTERVAL_DAYS,
    `Enter a number of days from 1 to ${MAX_RETURN_INTERVAL_DAYS}`,
  ),
});

export type CustomerFormValues = z.input<typeof customerFormSchema>;
