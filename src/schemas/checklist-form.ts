import { z } from 'zod';

import type { Checklist } from '@/domain/report';

import { createOptionalIntegerField, createTextField, MAX_NOTE_LENGTH } from './fields';

const MAX_ODOMETER_MILES = 9_999_999;

const odometerField = createOptionalIntegerField(0, MAX_ODOMETER_MILES, 'Enter whole miles, like 48,210');
const fuelField = createOptionalIntegerField(0, 100, 'Enter a whole number from 0 to 100');

export const checklistFormSchema = z.object({
  hasPersonalItems: z.boolean(),
  personalItemsNote: createTextField(MAX_NOTE_LENGTH),
  hasWarningLights: z.boolean(),
  warningLightsNote: createTextField(MAX_NOTE_LENGTH),
  odometerMiles: odometerField,
  fuelPercent: fuelField,
});

export type ChecklistFormValues = z.input<typeof checklistFormSchema>;

export function toChecklistFormValues(checklist: Checklist): ChecklistFormValues {
  return {
    ...checklist,
    odometerMiles: String(checklist.odometerMiles ?? ''),
    fuelPercent: String(checklist.fuelPercent ?? ''),
  };
}

/** Returns what to store while the form is being filled in. An invalid reading is not recorded; a "No" has no note. */
export function toChecklist(values: ChecklistFormValues): Checklist {
  return {
    hasPersonalItems: values.hasPersonalItems,
    personalItemsNote: values.hasPersonalItems ? values.personalItemsNote.trim() : '',
    hasWarningLights: values.hasWarningLights,
    warningLightsNote: values.hasWarningLights ? values.warningLightsNote.trim() : '',
    odometerMiles: odometerField.safeParse(values.odometerMiles).data ?? null,
    fuelPercent: fuelField.safeParse(values.fuelPercent).data ?? null,
  };
}
