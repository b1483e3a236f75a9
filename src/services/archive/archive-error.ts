import { UserFacingError } from '@/domain/errors';
import { formatBytes } from '@/utils/format-bytes';

import { MAX_ENTRY_BYTES } from './archive-layout';

const USER_MESSAGES = {
  foreign:
    'This isn’t a Curbshine backup. Choose the file exactly as Curbshine saved it, without unzipping it.',
  newerVersion: 'This file was made by a newer version of Curbshine. Update the app, then try again.',
  passwordRequired: 'Enter this backup’s password.',
  wrongPassword: 'That password doesn’t open this backup.',
  truncated: 'This file is incomplete. Let it finish downloading or copying, then try again.',
  altered: 'This file was damaged or changed after it was saved. Try another copy.',
  unsafeEntryName:
    'This file holds something that doesn’t belong in a Curbshine backup, so it wasn’t opened.',
  entryTooLarge: `This file holds an item over the ${formatBytes(MAX_ENTRY_BYTES)} limit, so it wasn’t opened.`,
  missingParent:
    'This file builds on work that this device doesn’t have yet. Open the earlier files first, or send everything from the other device.',
  storageFull: 'There isn’t enough free storage. Free up some space, then try again.',
  cancelled: 'Stopped before it finished.',
};

export type ArchiveErrorCode = keyof typeof USER_MESSAGES;

export class ArchiveError extends UserFacingError {
  readonly code: ArchiveErrorCode;

  constructor(
    code: ArchiveErrorCode,
    message: string,
    options: ErrorOptions & { userMessage?: string } = {},
  ) {
    super(message, options.userMessage ?? USER_MESSAGES[code], options);
    this.code = code;
  }
}

export function hasArchiveErrorCode(error: unknown, ...codes: ArchiveErrorCode[]): boolean {
  return error instanceof ArchiveError && codes.includes(error.code);
}
