import { deriveId } from './derive-id';

/** Front, front-left, left, rear-left, rear, rear-right, right, front-right. Left is the driver's side. */
export const ANGLES = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Angle = (typeof ANGLES)[number];

export const PHOTO_PHASES = ['in', 'out', 'closeup'] as const;
export type PhotoPhase = (typeof PHOTO_PHASES)[number];
export type AnglePhase = Exclude<PhotoPhase, 'closeup'>;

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

export interface AnglePhoto {
  id: string;
  angle: Angle;
  width: number;
  height: number;
}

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

/** Returns the phase whose signature locks a photo of `photoPhase`. */
export function getReportPhase(photoPhase: PhotoPhase): ReportPhase {
  return photoPhase === 'out' ? 'handBack' : 'checkIn';
}

/** Returns the `id` of the `files` row for the thumbnail of `photoId`. */
export function getThumbnailFileId(photoId: string): string {
  return deriveId(photoId, 'thumbnail');
}

export function listMissingAngles(photos: readonly { angle: Angle }[]): Angle[] {
  return ANGLES.filter((angle) => !photos.some((photo) => photo.angle === angle));
}

export function findAnglePhoto(photos: readonly AnglePhoto[], angle: Angle): AnglePhoto | undefined {
  return photos.find((photo) => photo.angle === angle);
}
