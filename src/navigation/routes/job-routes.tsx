import type { ReactElement } from 'react';

export type JobParamList = {
  Job: { jobId: string };
  /** `sourceJobId` books that job's vehicle and services again. */
  NewJob: { customerId?: string; vehicleId?: string; startAt?: number; sourceJobId?: string } | undefined;
  BookQuote: { quoteId: string };
  /** Edits the lines that the job and its invoice share. */
  JobLines: { jobId: string };
  RescheduleJob: { jobId: string };
};

export function renderJobRoutes(): ReactElement {
  return <></>;
}
