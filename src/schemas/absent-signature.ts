import { z } from 'zod';

import { createTextField } from './fields';

export const absentSignatureSchema = z.object({ signerName: createTextField().min(1, 'Enter your name') });
