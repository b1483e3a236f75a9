/** Front, front-left, left, rear-left, rear, rear-right, right, front-right. Left is the driver's side. */
export const ANGLES = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Angle = (typeof ANGLES)[number];

export const PHOTO_PHASES = ['in', 'out', 'closeup'] as const;
export type PhotoPhase = (typeof PHOTO_PHASES)[number];

export const DAMAGE_TYPES = [
  'scratch',
  'chip',
  'dent',
  'curbRash',
  'swirl',
  'stain',
  'crack',
  'other',
] as const;
export type DamageType = (typeof DAMAGE_TYPES)[number];

export const REPORT_PHASES = ['checkIn', 'handBack'] as const;
export type ReportPhase = (typeof REPORT_PHASES)[number];

export const WIZARD_STEPS = ['checklist', 'angles', 'diagram', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export type ReportState = 'draft' | 'checkedIn' | 'completed';

export interface Checklist {
  hasPersonalItems: boolean;
  personalItemsNote: string;
  hasWarningLights: boolean;
  warningLightsNote: string;
  odometerMiles: number | null;
  fuelPercent: number | null;
}

/** `detailer` means that the customer was not present. */
export interface Signer {
  role: 'customer' | 'detailer';
  name: string;
}

export function getReportState(signedPhases: readonly ReportPhase[]): ReportState {
  if (signedPhases.includes('handBack')) return 'completed';

  return signedPhases.includes('checkIn') ? 'checkedIn' : 'draft';
}
