import { utf8ToBytes } from '@noble/hashes/utils.js';

import { ANGLE_LABELS } from '@/constants/labels';
import { REPORT_PHASE_LABELS } from '@/constants/report-text';
import type { ReportSnapshot } from '@/db/schema/evidence-tables';
import { getPhotoPath, getSignaturePath } from '@/domain/file-paths';
import { toVerificationCode } from '@/domain/verification-code';
import type { Crypto } from '@/platform/crypto';
import {
  parseSnapshotContent,
  serializeSnapshotContent,
  type SignedFile,
  type SnapshotContent,
} from '@/schemas/report-snapshot';
import { computeSha256Hex } from '@/services/files/file-store';

export type SnapshotFields = Omit<ReportSnapshot, 'revision'>;

export interface SnapshotFile extends SignedFile {
  /** Relative to the document directory. */
  path: string;
  /** Names the file for the user. */
  label: string;
}

/** Derives every column of a snapshot's row, except its revision, from `content`. */
export async function buildSnapshotFields(crypto: Crypto, content: SnapshotContent): Promise<SnapshotFields> {
  const json = serializeSnapshotContent(content);
  const digest = await computeSha256Hex(crypto, utf8ToBytes(json));

  return {
    id: digest,
    deletedAt: null,
    reportId: content.reportId,
    jobId: content.jobId,
    phase: content.phase,
    content: json,
    code: toVerificationCode(digest),
    checkInDigest: content.phase === 'handBack' ? content.checkInDigest : null,
    countedMonth: content.phase === 'checkIn' ? content.countedMonth : null,
    signedAt: content.signedAt,
  };
}

/** Returns whether `row.content` is valid canonical JSON from which the digest and every other column follow. */
export async function isSnapshotValid(crypto: Crypto, row: SnapshotFields): Promise<boolean> {
  const content = parseSnapshotContent(row.content);
  if (!content) return false;

  const actualFields: Record<string, unknown> = row;
  const expectedFields = await buildSnapshotFields(crypto, content);
  return Object.entries(expectedFields).every(
    ([name, expectedValue]) => actualFields[name] === expectedValue,
  );
}

function toPhotoFile({ id, sha256 }: SignedFile, label: string): SnapshotFile {
  return { id, sha256, path: getPhotoPath(id), label };
}

/** Returns the photos and the signature whose hashes `row` holds; none when its content is invalid. */
export function listSnapshotFiles(row: Pick<ReportSnapshot, 'content'>): SnapshotFile[] {
  const content = parseSnapshotContent(row.content);
  if (!content) return [];

  const phaseLabel = REPORT_PHASE_LABELS[content.phase];
  const marks = content.phase === 'checkIn' ? content.marks : [];

  return [
    ...content.photos.map((photo) =>
      toPhotoFile(photo, `${phaseLabel} photo (${ANGLE_LABELS[photo.angle]})`),
    ),
    ...marks.flatMap(({ closeup, number }) =>
      closeup ? toPhotoFile(closeup, `Close-up of mark ${number}`) : [],
    ),
    { ...content.signature, path: getSignaturePath(content.signature.id), label: `${phaseLabel} signature` },
  ];
}
