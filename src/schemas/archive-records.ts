import { z } from 'zod';

import { getLogoPath, getPhotoPath, getSignaturePath, getThumbnailPath } from '@/domain/file-paths';
import { PAYMENT_METHODS } from '@/domain/invoice';
import { JOB_STATUSES } from '@/domain/job';
import { LINE_KINDS } from '@/domain/pricing';
import { QUOTE_STATUSES } from '@/domain/quote';
import {
  ANGLES,
  DAMAGE_TYPES,
  getThumbnailFileId,
  PHOTO_PHASES,
  REPORT_PHASES,
  WIZARD_STEPS,
} from '@/domain/report';
import { VEHICLE_SIZES } from '@/domain/vehicle';

import { settingsSchema } from './settings';

// These schemas check types, not form rules: a value that the app once stored must always restore.

const MAX_DATE_MS = 8.64e15;
const FILE_PATH_PATTERN = /^[a-z]+\/([0-9a-f-]{36})\.[a-z]+$/;

const text = z.string();
const integer = z.int();
const id = z.string().min(1).max(100);

export const timestampSchema = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const recordSchema = z.strictObject({
  id,
  // The leading digit is limited so that a later revision always fits the same width.
  revision: z.string().regex(/^[01]\d{14}-\d{6}-[\w-]{1,64}$/),
  deletedAt: timestampSchema.nullable(),
});

const lineSchema = recordSchema.extend({
  kind: z.enum(LINE_KINDS),
  label: text,
  cents: integer,
  catalogItemId: id.nullable(),
  position: integer,
});

/** Returns the UUID in the name of a stored file. */
export function getPathId(path: string): string | undefined {
  return FILE_PATH_PATTERN.exec(path)?.[1];
}

/** Returns whether `path` has one of the forms in which the app stores files. */
export function isStoredFilePath(path: string): boolean {
  const pathId = getPathId(path);

  return pathId !== undefined && (isPathOfFile(path, pathId) || path === getThumbnailPath(pathId));
}

function isPathOfFile(path: string, fileId: string): boolean {
  return path === getPhotoPath(fileId) || path === getSignaturePath(fileId) || path === getLogoPath(fileId);
}

/** Binding the path to the ID keeps one record from claiming another record's file. */
function hasOwnPath(file: { id: string; path: string }): boolean {
  const pathId = getPathId(file.path);
  if (pathId === undefined) return false;

  if (file.path === getThumbnailPath(pathId)) return file.id === getThumbnailFileId(pathId);

  return isPathOfFile(file.path, file.id);
}

function isValidSetting(setting: { id: string; value: string }): boolean {
  try {
    return settingsSchema.safeParse({ [setting.id]: JSON.parse(setting.value) }).success;
  } catch {
    return false;
  }
}

/** The records of an archive, by table name. */
export const RECORD_SCHEMAS = {
  packages: recordSchema.extend({
    name: text,
    description: text,
    priceCentsBySize: z.record(z.enum(VEHICLE_SIZES), integer),
    durationMinutes: integer,
    position: integer,
  }),
  add_ons: recordSchema.extend({ name: text, priceCents: integer, position: integer }),
  customers: recordSchema.extend({
    name: text,
    phone: text,
    email: text,
    address: text,
    notes: text,
    returnIntervalDays: integer.nullable(),
    importedLastVisitOn: z.iso.date().nullable(),
    searchText: text,
    archivedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  }),
  vehicles: recordSchema.extend({
    customerId: id,
    year: integer.nullable(),
    make: text,
    model: text,
    color: text,
    plate: text,
    vin: text,
    size: z.enum(VEHICLE_SIZES),
    searchText: text,
    archivedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  }),
  reminder_texts: recordSchema.extend({ customerId: id, textedAt: timestampSchema }),
  files: recordSchema
    .extend({ path: text, byteSize: integer.min(0), sha256: sha256Schema })
    .refine(hasOwnPath, 'path does not belong to id'),
  settings: recordSchema.extend({ value: text }).refine(isValidSetting, 'value is invalid for the setting'),
  quotes: recordSchema.extend({
    customerId: id,
    vehicleId: id,
    status: z.enum(QUOTE_STATUSES),
    taxRateMilliPercent: integer,
    durationMinutes: integer,
    approvalSignatureFileId: id.nullable(),
    approvedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  }),
  quote_lines: lineSchema.extend({ quoteId: id }),
  jobs: recordSchema.extend({
    quoteId: id.nullable(),
    customerId: id,
    vehicleId: id,
    startAt: timestampSchema,
    endAt: timestampSchema,
    address: text,
    notes: text,
    taxRateMilliPercent: integer,
    createdAt: timestampSchema,
  }),
  job_lines: lineSchema.extend({ jobId: id }),
  job_events: recordSchema.extend({ jobId: id, status: z.enum(JOB_STATUSES), occurredAt: timestampSchema }),
  invoices: recordSchema.extend({ jobId: id, depositCents: integer, createdAt: timestampSchema }),
  invoice_numbers: recordSchema.extend({
    invoiceId: id,
    prefix: text,
    sequence: integer,
    issuedAt: timestampSchema,
  }),
  payments: recordSchema.extend({
    invoiceId: id,
    cents: integer,
    tipCents: integer,
    method: z.enum(PAYMENT_METHODS),
    isDeposit: z.boolean(),
    paidOn: z.iso.date(),
    createdAt: timestampSchema,
  }),
  reports: recordSchema.extend({
    jobId: id,
    hasPersonalItems: z.boolean(),
    personalItemsNote: text,
    hasWarningLights: z.boolean(),
    warningLightsNote: text,
    odometerMiles: integer.nullable(),
    fuelPercent: integer.nullable(),
    wizardStep: z.enum(WIZARD_STEPS),
    createdAt: timestampSchema,
  }),
  photos: recordSchema.extend({
    reportId: id,
    phase: z.enum(PHOTO_PHASES),
    angle: z.literal(ANGLES).nullable(),
    width: z.number(),
    height: z.number(),
    takenAt: timestampSchema,
  }),
  damage_marks: recordSchema.extend({
    reportId: id,
    x: z.number(),
    y: z.number(),
    type: z.enum(DAMAGE_TYPES),
    isInterior: z.boolean(),
    note: text,
    closeupPhotoId: id.nullable(),
    createdAt: timestampSchema,
  }),
  report_snapshots: recordSchema.extend({
    deletedAt: z.null(),
    reportId: id,
    jobId: id,
    phase: z.enum(REPORT_PHASES),
    content: text,
    code: text,
    checkInDigest: sha256Schema.nullable(),
    countedMonth: text.nullable(),
    signedAt: timestampSchema,
  }),
  addenda: recordSchema.extend({ deletedAt: z.null(), reportId: id, text, createdAt: timestampSchema }),
};

export type SyncedTableName = keyof typeof RECORD_SCHEMAS;
export type ArchiveRecord = z.infer<typeof recordSchema> & Record<string, unknown>;
export type RecordOf<Name extends SyncedTableName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
