import Papa from 'papaparse';

import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { PAYMENT_KIND_LABELS } from '@/constants/money-labels';
import type { Database } from '@/db/database';
import { getInvoiceHeadings, listTaxedPayments } from '@/db/repositories/revenue-repository';
import { UserFacingError } from '@/domain/errors';
import { getPaymentKind } from '@/domain/invoice';
import { toLocalDate } from '@/domain/local-date';
import { formatDecimalAmount } from '@/domain/money';
import type { RevenuePeriod } from '@/domain/revenue-period';
import type { OutgoingFile } from '@/platform/sharing';
import { reserveOutgoingFile } from '@/services/files/outgoing-files';
import type { ServiceContext } from '@/services/service-context';
import { assertFeatureAllowed } from '@/services/tier/entitlement';
import { formatVehicleName } from '@/utils/format-text';

const COLUMN_NAMES = [
  'Date',
  'Invoice',
  'Customer',
  'Vehicle',
  'Type',
  'Method',
  'Amount',
  'Sales tax',
  'Before tax',
  'Tip',
];

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's default pattern would also turn a negative amount into text.
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

async function buildRows(database: Database, period: RevenuePeriod): Promise<(string | undefined)[][]> {
  const payments = await listTaxedPayments(database, period);
  const headingsByInvoiceId = await getInvoiceHeadings(database, period);

  return payments.map((payment) => {
    const heading = headingsByInvoiceId.get(payment.invoiceId);

    return [
      payment.paidOn,
      heading?.number,
      heading?.customerName,
      heading && formatVehicleName(heading.vehicle),
      PAYMENT_KIND_LABELS[getPaymentKind(payment)],
      PAYMENT_METHOD_LABELS[payment.method],
      formatDecimalAmount(payment.cents),
      formatDecimalAmount(payment.taxCents),
      formatDecimalAmount(payment.cents - payment.taxCents),
      formatDecimalAmount(payment.tipCents),
    ];
  });
}

/** Writes one row for each payment and refund in `period`. Throws `PaidFeatureError` on the free tier. */
export async function exportRevenueCsv(
  { database, platform }: ServiceContext,
  period: RevenuePeriod,
): Promise<OutgoingFile> {
  await assertFeatureAllowed(database, 'csvExport');

  const dateRange = `${toLocalDate(period.startAt)} to ${toLocalDate(period.endAt - 1)}`;
  const rows = await buildRows(database, period);
  if (rows.length === 0) {
    throw new UserFacingError(
      `period ${dateRange} has no payments`,
      `That ${period.unit} has no payments to export.`,
    );
  }

  const csvText = Papa.unparse({ fields: COLUMN_NAMES, data: rows }, { escapeFormulae: FORMULA_PATTERN });
  const file = reserveOutgoingFile(platform, {
    title: `Revenue ${dateRange}`,
    extension: 'csv',
    mimeType: 'text/csv',
  });

  await platform.files.writeBytes(file.uri, new TextEncoder().encode(BYTE_ORDER_MARK + csvText));
  return file;
}
