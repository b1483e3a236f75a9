import { integer, text } from 'drizzle-orm/sqlite-core';

import { LINE_KINDS } from '@/domain/pricing';

export const lineColumns = {
  kind: text({ enum: LINE_KINDS }).notNull(),
  label: text().notNull(),
  cents: integer().notNull(),
  catalogItemId: text(),
  position: integer().notNull(),
};
