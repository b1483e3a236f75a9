import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Angle, DAMAGE_TYPES, PHOTO_PHASES, WIZARD_STEPS } from '@/domain/report';

import { syncedColumns } from './columns';
import { jobs } from './job-tables';

/** The editable draft. Once signed, a report is read from its snapshots. */
export const reports = sqliteTable(
  'reports',
  {
    ...syncedColumns,
    jobId: text()
      .notNull()
      .references(() => jobs.id),
    hasPersonalItems: integer({ mode: 'boolean' }).notNull(),
    personalItemsNote: text().notNull(),
    hasWarningLights: integer({ mode: 'boolean' }).notNull(),
    warningLightsNote: text().notNull(),
    odometerMiles: integer(),
    fuelPercent: integer(),
    wizardStep: text({ enum: WIZARD_STEPS }).notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('reports_job').on(table.jobId)],
);

/** The `files` row with the same `id` holds the photo's path, byte size and SHA-256. */
export const photos = sqliteTable(
  'photos',
  {
    ...syncedColumns,
    reportId: text()
      .notNull()
      .references(() => reports.id),
    phase: text({ enum: PHOTO_PHASES }).notNull(),
    angle: integer().$type<Angle>(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: integer().notNull(),
  },
  (table) => [index('photos_report').on(table.reportId)],
);

export const damageMarks = sqliteTable(
  'damage_marks',
  {
    ...syncedColumns,
    reportId: text()
      .notNull()
      .references(() => reports.id),
    /** Fractions of the diagram's width and height, from 0 to 1. */
    x: real().notNull(),
    y: real().notNull(),
    type: text({ enum: DAMAGE_TYPES }).notNull(),
    isInterior: integer({ mode: 'boolean' }).notNull(),
    note: text().notNull(),
    closeupPhotoId: text().references(() => photos.id),
    createdAt: integer().notNull(),
  },
  (table) => [index('damage_marks_report').on(table.reportId)],
);

export type Report = typeof reports.$inferSelect;
export type Photo = typeof photos.$inferSelect;
export type DamageMark = typeof damageMarks.$inferSelect;
