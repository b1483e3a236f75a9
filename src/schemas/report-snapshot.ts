import stringify from 'safe-stable-stringify';
import { z } from 'zod';

import { DIAGRAM_BODIES } from '@/domain/diagram/diagram-body';
import { ANGLES, DAMAGE_TYPES } from '@/domain/report';
import { VEHICLE_SIZES } from '@/domain/vehicle';

// Signed content cannot be migrated. To change a field, add a version and keep reading this one.
export const SNAPSHOT_VERSION = 1;

const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_TIMESTAMP = Date.UTC(9999, 0);

const digestSchema = z.string().regex(/^[0-9a-f]{64}$/);
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
const fractionSchema = z.number().min(0).max(1);

// `id` becomes part of a file path.
const signedFileSchema = z.strictObject({ id: z.guid(), sha256: digestSchema });

const signedPhotoSchema = signedFileSchema.extend({
  width: z.int().positive(),
  height: z.int().positive(),
  takenAt: timestampSchema,
});

const anglePhotoSchema = signedPhotoSchema.extend({ angle: z.literal(ANGLES) });

const signedMarkSchema = z.strictObject({
  number: z.int().positive(),
  x: fractionSchema,
  y: fractionSchema,
  type: z.enum(DAMAGE_TYPES),
  panelName: z.string(),
  isInterior: z.boolean(),
  note: z.string(),
  closeup: signedPhotoSchema.nullable(),
});

const signedPhaseSchema = z.strictObject({
  version: z.literal(SNAPSHOT_VERSION),
  reportId: z.string(),
  jobId: z.string(),
  signedAt: timestampSchema,
  /** The signing device's offset, so that the report shows the same times in every time zone. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  signer: z.strictObject({ role: z.enum(['customer', 'detailer']), name: z.string() }),
  signature: signedFileSchema,
  /** In angle order. */
  photos: z.array(anglePhotoSchema).length(ANGLES.length),
});

const checkInContentSchema = signedPhaseSchema.extend({
  phase: z.literal('checkIn'),
  countedMonth: z.string().regex(/^\d{4}-\d{2}$/),
  /** `address` is where the job took place. */
  customer: z.strictObject({ name: z.string(), phone: z.string(), email: z.string(), address: z.string() }),
  vehicle: z.strictObject({
    year: z.int().nullable(),
    make: z.string(),
    model: z.string(),
    color: z.string(),
    plate: z.string(),
    vin: z.string(),
    size: z.enum(VEHICLE_SIZES),
  }),
  waiverText: z.string(),
  checklist: z.strictObject({
    hasPersonalItems: z.boolean(),
    personalItemsNote: z.string(),
    hasWarningLights: z.boolean(),
    warningLightsNote: z.string(),
    odometerMiles: z.int().nullable(),
    fuelPercent: z.int().nullable(),
  }),
  diagramBody: z.enum(DIAGRAM_BODIES),
  marks: z.array(signedMarkSchema),
});

const handBackContentSchema = signedPhaseSchema.extend({
  phase: z.literal('handBack'),
  checkInDigest: digestSchema,
  /** What the signer confirms at hand-back. */
  statementText: z.string(),
});

const snapshotContentSchema = z.discriminatedUnion('phase', [checkInContentSchema, handBackContentSchema]);

export type SignedFile = z.infer<typeof signedFileSchema>;
export type SignedPhoto = z.infer<typeof signedPhotoSchema>;
export type SignedAnglePhoto = z.infer<typeof anglePhotoSchema>;
export type SignedMark = z.infer<typeof signedMarkSchema>;
export type CheckInContent = z.infer<typeof checkInContentSchema>;
export type HandBackContent = z.infer<typeof handBackContentSchema>;
export type SnapshotContent = CheckInContent | HandBackContent;

/** Returns the canonical JSON of `content`: sorted keys and no whitespace. Throws when it is invalid. */
export function serializeSnapshotContent(content: SnapshotContent): string {
  return stringify(snapshotContentSchema.parse(content));
}

/** Returns null when `json` is not the content of a snapshot. */
export function parseSnapshotContent(json: string): SnapshotContent | null {
  try {
    return snapshotContentSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
