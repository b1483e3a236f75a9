import type { Checklist } from '@/domain/report';

export interface ChecklistEntry {
  label: string;
  value: string;
  note: string;
}

const NOT_RECORDED_TEXT = 'Not recorded';

function describeAnswer(label: string, isPresent: boolean, note: string): ChecklistEntry {
  return isPresent ? { label, value: 'Yes', note } : { label, value: 'None', note: '' };
}

/** Returns the checklist as the review, Report View and the PDF all word it. */
export function describeChecklist(checklist: Checklist): ChecklistEntry[] {
  const { odometerMiles, fuelPercent } = checklist;

  return [
    {
      label: 'Odometer',
      value: odometerMiles === null ? NOT_RECORDED_TEXT : `${odometerMiles.toLocaleString('en-US')} mi`,
      note: '',
    },
    {
      label: 'Fuel or battery',
      value: fuelPercent === null ? NOT_RECORDED_TEXT : `${fuelPercent}%`,
      note: '',
    },
    describeAnswer('Personal items', checklist.hasPersonalItems, checklist.personalItemsNote),
    describeAnswer('Warning lights', checklist.hasWarningLights, checklist.warningLightsNote),
  ];
}
