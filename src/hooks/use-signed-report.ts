import type { UseQueryResult } from '@tanstack/react-query';

import { findSnapshotByCode } from '@/db/repositories/evidence-repository';
import type { Addendum, ReportSnapshot } from '@/db/schema/evidence-tables';
import type { ReportPhase } from '@/domain/report';
import { addAddendum } from '@/services/evidence/add-addendum';
import { getSignedReport, type ReportReference, type SignedReport } from '@/services/evidence/signed-report';
import { getReviewContent, type ReportContent } from '@/services/evidence/unsigned-report';
import { type VerificationFailure, verifyReport } from '@/services/evidence/verify-report';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useReviewContentQuery(reportId: string, phase: ReportPhase): UseQueryResult<ReportContent> {
  return useServiceQuery(['reportReview', reportId, phase], ({ database }) =>
    getReviewContent(database, reportId, phase),
  );
}

export function useSignedReportQuery(reference: ReportReference): UseQueryResult<SignedReport> {
  return useServiceQuery(['signedReport', reference], (context) => getSignedReport(context, reference));
}

/** Separate from the report's query, so that hashing the photos does not delay the screen. */
export function useVerificationQuery(reference: ReportReference): UseQueryResult<VerificationFailure[]> {
  return useServiceQuery(['reportVerification', reference], (context) => verifyReport(context, reference));
}

export function useAddAddendum(reportId: string): ServiceMutation<string, Addendum> {
  return useServiceMutation(({ database }, text: string) => addAddendum(database, reportId, text));
}

export function useFindSnapshotByCode(): ServiceMutation<string, ReportSnapshot | null> {
  return useServiceMutation(({ database }, code: string) => findSnapshotByCode(database, code), {
    errorMessage: 'Couldn’t search for that code. Try again.',
    isReadOnly: true,
  });
}
