import { CODE_LABELS } from '@/constants/report-text';
import { formatVerificationCode } from '@/domain/verification-code';
import { printPdf } from '@/services/pdf/print-pdf';
import type { PdfMessage } from '@/services/pdf/send-pdf';
import type { ServiceContext } from '@/services/service-context';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { formatDateAtOffset } from '@/utils/format-signed-time';
import { formatVehicleName, getFirstName } from '@/utils/format-text';

import { renderReportHtml } from './report-pdf';
import { getSignedReport, type ReportReference } from './signed-report';

/** Prints the report for the customer's current phone and email. The body repeats the code, in case the attachment is dropped. */
export async function createReportMessage(
  context: ServiceContext,
  reference: ReportReference,
): Promise<PdfMessage> {
  const report = await getSignedReport(context, reference);
  const { checkIn, handBack } = report;
  const { customer } = await getJobSummary(context.database, checkIn.jobId);

  const { phase, code } = handBack ?? checkIn;
  const documentName = handBack ? 'Condition report' : 'Check-in report';
  const dateText = formatDateAtOffset(checkIn.signedAt, checkIn.utcOffsetMinutes);
  const vehicleName = formatVehicleName(checkIn.vehicle);

  return {
    file: await printPdf(context, {
      title: `${documentName} - ${dateText} - ${checkIn.customer.name}`,
      html: await renderReportHtml(context, report),
    }),
    recipient: customer,
    subject: `${documentName} for your ${vehicleName}`,
    body:
      `Hi ${getFirstName(customer.name)}, here is the signed ${documentName.toLowerCase()} for your ${vehicleName} from ${dateText}. ` +
      `${CODE_LABELS[phase]}: ${formatVerificationCode(code)}. Please keep this copy.`,
  };
}
