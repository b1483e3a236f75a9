import { z } from 'zod';

import { RECORD_SCHEMAS, sha256Schema, timestampSchema } from './archive-records';

/** Increment when a record schema or the layout changes, and keep reading every earlier version. */
export const ARCHIVE_VERSION = 1;

const count = z.int().min(0);

/** The part of the header that no version may change. */
export const archiveVersionSchema = z.object({ version: z.int().min(1) });

export const archiveHeaderSchema = archiveVersionSchema.extend({
  kind: z.enum(['backup', 'sync', 'changes']),
  createdAt: timestampSchema,
  deviceId: z.string(),
  /** True while the writer has not joined another device's data. */
  isFirstDevice: z.boolean(),
  /** The archives of one stream are numbered from 1, and each continues the one before it. */
  streamId: z.string().regex(/^[0-9a-f-]{1,64}$/),
  sequence: z.int().min(1),
});

const chunkSchema = z.object({
  name: z.string(),
  tableName: z.object(RECORD_SCHEMAS).keyof(),
  byteSize: count,
  sha256: sha256Schema,
  /** The number of file entries that follow the chunk. */
  fileCount: count,
});

export const archiveManifestSchema = z.object({
  contents: z.object({
    customerCount: count,
    jobCount: count,
    signedReportCount: count,
    photoCount: count,
    paymentCount: count,
  }),
  chunks: z.array(chunkSchema),
});

export type ArchiveHeader = z.infer<typeof archiveHeaderSchema>;
export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;
export type ArchiveContents = ArchiveManifest['contents'];
export type ManifestChunk = z.infer<typeof chunkSchema>;
