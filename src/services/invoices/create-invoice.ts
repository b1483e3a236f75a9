import { z } from 'zod';

import type { Database } from '@/db/database';
import { NEEDS_INVOICE_PREFIX } from '@/db/installation';
import { findRecord, insertRecord } from '@/db/records';
import { getMaxInvoiceSequence, isInvoicePrefixUsed } from '@/db/repositories/invoice-number-repository';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import { type Invoice, invoiceNumbers, invoices } from '@/db/schema/invoice-tables';
import { getInvoiceId } from '@/domain/invoice';
import { listInvoicePrefixes } from '@/domain/invoice-number';

const INVOICE_PREFIX: LocalValue<string> = { key: 'invoicePrefix', schema: z.string(), defaultValue: '' };

/** Returns a random prefix that no invoice has, or null when every prefix is used. */
async function findUnusedPrefix(database: Database): Promise<string | null> {
  const prefixes = listInvoicePrefixes();
  // The last 8 hexadecimal digits of a version 4 UUID are random.
  const startIndex = Number.parseInt(database.createId().slice(-8), 16) % prefixes.length;

  for (const prefix of [...prefixes.slice(startIndex), ...prefixes.slice(0, startIndex)]) {
    if (!(await isInvoicePrefixUsed(database, prefix))) return prefix;
  }

  return null;
}

async function loadInvoicePrefix(transaction: Database): Promise<string> {
  if (await readLocalValue(transaction, NEEDS_INVOICE_PREFIX)) {
    const prefix = await findUnusedPrefix(transaction);

    if (prefix !== null) await writeLocalValue(transaction, INVOICE_PREFIX, prefix);
    await writeLocalValue(transaction, NEEDS_INVOICE_PREFIX, false);
  }

  return readLocalValue(transaction, INVOICE_PREFIX);
}

/** Returns the next invoice's sequence: the `nextInvoiceNumber` setting, but above every issued number. */
export async function getNextInvoiceNumber(database: Database): Promise<number> {
  const { nextInvoiceNumber } = await getSettings(database);

  return Math.max(nextInvoiceNumber, (await getMaxInvoiceSequence(database)) + 1);
}

/** Returns the job's invoice, creating and numbering it on the first call. */
export function createInvoice(database: Database, jobId: string): Promise<Invoice> {
  return database.runTransaction(async (transaction) => {
    const id = getInvoiceId(jobId);
    const existingInvoice = await findRecord(transaction, invoices, id);
    if (existingInvoice) return existingInvoice;

    const createdAt = transaction.getNow();
    const invoice = await insertRecord(transaction, invoices, { id, jobId, depositCents: 0, createdAt });
    await insertRecord(transaction, invoiceNumbers, {
      invoiceId: id,
      prefix: await loadInvoicePrefix(transaction),
      sequence: await getNextInvoiceNumber(transaction),
      issuedAt: createdAt,
    });

    return invoice;
  });
}
