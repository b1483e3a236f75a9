import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VehicleSize } from '@/domain/vehicle';

import { syncedColumns } from './columns';

export const packages = sqliteTable('packages', {
  ...syncedColumns,
  name: text().notNull(),
  description: text().notNull(),
  priceCentsBySize: text({ mode: 'json' }).$type<Record<VehicleSize, number>>().notNull(),
  durationMinutes: integer().notNull(),
  position: integer().notNull(),
});

export const addOns = sqliteTable('add_ons', {
  ...syncedColumns,
  name: text().notNull(),
  priceCents: integer().notNull(),
  position: integer().notNull(),
});

export type ServicePackage = typeof packages.$inferSelect;
export type AddOn = typeof addOns.$inferSelect;
