import { z } from 'zod';

import { MAX_JOB_DURATION_MINUTES } from '@/domain/job-time';

import { createTextField, MAX_ADDRESS_LENGTH, MAX_NOTE_LENGTH } from './fields';

export const jobDetailsSchema = z.object({
  address: createTextField(MAX_ADDRESS_LENGTH),
  durationMinutes: z
    .int()
    .min(1, 'Set a duration')
    .max(MAX_JOB_DURATION_MINUTES, 'A job can last up to 7 days'),
  notes: createTextField(MAX_NOTE_LENGTH),
});

export type JobDetails = z.infer<typeof jobDetailsSchema>;
