import { z } from 'zod';

export const MIN_BACKUP_PASSWORD_LENGTH = 8;

export const backupFormSchema = z
  .object({ hasPassword: z.boolean(), password: z.string(), passwordConfirmation: z.string() })
  .refine((form) => !form.hasPassword || form.password.length >= MIN_BACKUP_PASSWORD_LENGTH, {
    path: ['password'],
    message: `Use at least ${MIN_BACKUP_PASSWORD_LENGTH} characters`,
  })
  .refine((form) => !form.hasPassword || form.passwordConfirmation === form.password, {
    path: ['passwordConfirmation'],
    message: 'The two passwords don’t match',
  });

export type BackupForm = z.infer<typeof backupFormSchema>;
