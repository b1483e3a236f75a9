import { HAND_BACK_STATEMENT_TEXT } from '@/constants/report-text';
import type { Database } from '@/db/database';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { getQuoteSummary } from '@/db/repositories/quote-repository';
import { isPhaseSigned } from '@/db/repositories/signed-phase-repository';
import { formatMoney } from '@/domain/money';
import type { ReportPhase } from '@/domain/report';
import { signReport } from '@/services/evidence/sign-report';
import { signQuote } from '@/services/quotes/sign-quote';
import type { ServiceContext } from '@/services/service-context';

import type { HandOverSession } from './hand-over-session';

/** Who signs, and what the signature confirms. */
export interface SigningTerms {
  customerName: string;
  statement: string;
}

const REPORT_STATEMENTS: Record<ReportPhase, string> = {
  checkIn: 'This report shows my vehicle before work began, and I agree to the waiver.',
  handBack: HAND_BACK_STATEMENT_TEXT,
};

export async function getSigningTerms(database: Database, session: HandOverSession): Promise<SigningTerms> {
  if (session.kind === 'quote') {
    const { customer, totals } = await getQuoteSummary(database, session.quoteId);
    const statement = `I approve this quote for ${formatMoney(totals.totalCents)}.`;

    return { customerName: customer.name, statement };
  }

  const { customer } = await getJobSummary(database, session.jobId);
  return { customerName: customer.name, statement: REPORT_STATEMENTS[session.phase] };
}

/** Reads the signed record itself, so the answer is right even if the app ended just after signing. */
export async function isHandOverSigned(database: Database, session: HandOverSession): Promise<boolean> {
  if (session.kind === 'report') return isPhaseSigned(database, session.reportId, session.phase);

  return (await getQuoteSummary(database, session.quoteId)).approvalSignatureFileId !== null;
}

export async function signHandOver(
  context: ServiceContext,
  session: HandOverSession,
  signatureSvg: string,
): Promise<void> {
  if (session.kind === 'quote') {
    await signQuote(context, session.quoteId, signatureSvg);
    return;
  }

  const { reportId, phase } = session;
  const { customerName } = await getSigningTerms(context.database, session);
  await signReport(context, {
    reportId,
    phase,
    signer: { role: 'customer', name: customerName },
    signatureSvg,
  });
}
