import type { ReactElement } from 'react';

import type { ReportPhase } from '@/domain/report';

export type SigningParamList = {
  /** The detailer signs for an absent customer. */
  AbsentSignature: { jobId: string; reportId: string; phase: ReportPhase };
  PinSettings: undefined;
};

export function renderSigningRoutes(): ReactElement {
  return <></>;
}
