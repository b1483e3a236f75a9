import type { Database } from '@/db/database';
import { deleteRecord, getRecord, insertRecord, updateRecord } from '@/db/records';
import { listDraftPhotos, listMarks } from '@/db/repositories/report-draft-repository';
import { type DamageMark, damageMarks } from '@/db/schema/report-tables';
import { RecordNotFoundError, UserFacingError } from '@/domain/errors';
import { MAX_NOTE_LENGTH } from '@/schemas/fields';
import type { ServiceContext } from '@/services/service-context';

import { deletePhotoFiles, deletePhotoRecords } from './discard-photos';
import { editDraft } from './edit-draft';

export type MarkFields = Pick<DamageMark, 'x' | 'y' | 'type' | 'isInterior' | 'note'>;
export type NewMark = Pick<DamageMark, 'reportId' | 'x' | 'y' | 'type'> & Partial<MarkFields>;

/** A mark's circle has room for two digits. */
const MAX_MARK_COUNT = 99;

function assertMarkValid({ x, y, note }: MarkFields): void {
  const isOnDiagram = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  if (!isOnDiagram) throw new RangeError(`x and y must be from 0 to 1, received ${x} and ${y}`);

  if (note.length > MAX_NOTE_LENGTH) {
    throw new UserFacingError(
      `note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`,
      `A note can have at most ${MAX_NOTE_LENGTH} characters.`,
    );
  }
}

/** Throws `RecordNotFoundError` for a removed mark too. */
export async function getMark(database: Database, markId: string): Promise<DamageMark> {
  const mark = await getRecord(database, damageMarks, markId);
  if (mark.deletedAt !== null) throw new RecordNotFoundError('damage_marks', markId);

  return mark;
}

export function addMark(database: Database, newMark: NewMark): Promise<DamageMark> {
  const { reportId } = newMark;

  return editDraft(database, { reportId, phase: 'checkIn' }, async (transaction) => {
    const fields = { isInterior: false, note: '', ...newMark };
    assertMarkValid(fields);

    const marks = await listMarks(transaction, reportId);
    if (marks.length >= MAX_MARK_COUNT) {
      throw new UserFacingError(
        `report ${reportId} already has ${marks.length} marks`,
        `A report can have at most ${MAX_MARK_COUNT} marks. Describe the rest in a note.`,
      );
    }

    // `createdAt` gives the mark's number, so it must increase even when the clock is set back.
    const createdAt = Math.max(transaction.getNow(), ...marks.map((mark) => mark.createdAt + 1));
    return insertRecord(transaction, damageMarks, { ...fields, closeupPhotoId: null, createdAt });
  });
}

function editMark<Result>(
  database: Database,
  markId: string,
  work: (transaction: Database, mark: DamageMark) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    const mark = await getMark(transaction, markId);

    return editDraft(transaction, { reportId: mark.reportId, phase: 'checkIn' }, () =>
      work(transaction, mark),
    );
  });
}

export function updateMark(database: Database, markId: string, changes: Partial<MarkFields>): Promise<void> {
  return editMark(database, markId, (transaction, mark) => {
    assertMarkValid({ ...mark, ...changes });

    return updateRecord(transaction, damageMarks, markId, changes);
  });
}

/** Removes the mark and its close-up. The marks after it are renumbered. */
export async function removeMark({ database, platform }: ServiceContext, markId: string): Promise<void> {
  const deletedPhotoIds = await editMark(database, markId, async (transaction, mark) => {
    const draftPhotos = await listDraftPhotos(transaction, mark.reportId);
    const closeups = draftPhotos.filter((photo) => photo.id === mark.closeupPhotoId);

    await deleteRecord(transaction, damageMarks, markId);
    return deletePhotoRecords(transaction, closeups);
  });

  await deletePhotoFiles(platform.files, deletedPhotoIds);
}
