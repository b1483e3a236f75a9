import { z } from 'zod';

import { parseVerificationCode } from '@/domain/verification-code';

import { createTextField, MAX_NOTE_LENGTH } from './fields';

export const addendumFormSchema = z.object({
  text: createTextField(MAX_NOTE_LENGTH).min(1, 'Write a note'),
});

export const findReportFormSchema = z.object({
  code: z
    .string()
    .transform(parseVerificationCode)
    .pipe(z.string('A code has 10 characters: letters and the digits 2 to 7')),
});
