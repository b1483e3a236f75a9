import { utf8ToBytes } from '@noble/hashes/utils.js';

import { updateRecord } from '@/db/records';
import { setQuoteStatus } from '@/db/repositories/quote-repository';
import { quotes } from '@/db/schema/quote-tables';
import { getSignaturePath } from '@/domain/file-paths';
import { isQuoteEditable } from '@/domain/quote';
import { storeFiles } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

import { getQuoteForChange } from './quote-status';

/** Stores the customer's signature and approves the quote, or does neither. */
export function signQuote(context: ServiceContext, quoteId: string, signatureSvg: string): Promise<void> {
  const fileId = context.database.createId();
  const signatureFile = { id: fileId, path: getSignaturePath(fileId), bytes: utf8ToBytes(signatureSvg) };

  return storeFiles(context, [signatureFile], async (transaction) => {
    await getQuoteForChange(transaction, quoteId, isQuoteEditable);
    await setQuoteStatus(transaction, quoteId, 'approved');
    await updateRecord(transaction, quotes, quoteId, { approvalSignatureFileId: fileId });
  });
}
