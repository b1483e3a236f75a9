import { z } from 'zod';

/** Every synced setting, with its default. */
export const settingsSchema = z.object({
  businessName: z.string().default(''),
  ownerName: z.string().default(''),
  businessPhone: z.string().default(''),
  businessEmail: z.string().default(''),
  businessAddress: z.string().default(''),
  logoFileId: z.guid().nullable().default(null),
  brandColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .default('#15803d'),
  /** Null selects the default waiver. */
  customWaiverText: z.string().nullable().default(null),
  taxRateMilliPercent: z.int().min(0).max(100_000).default(0),
  defaultTravelFeeCents: z.int().min(0).default(0),
  nextInvoiceNumber: z.int().min(1).default(1001),
  venmoLink: z.string().default(''),
  cashAppLink: z.string().default(''),
  zelleLink: z.string().default(''),
  payPalLink: z.string().default(''),
  cardLink: z.string().default(''),
});

export type Settings = z.infer<typeof settingsSchema>;
