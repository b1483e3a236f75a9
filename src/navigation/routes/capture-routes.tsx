import type { ReactElement } from 'react';

export type CaptureParamList = {
  /** Starts the job's condition report, or resumes its draft. */
  CheckIn: { jobId: string };
  HandBack: { jobId: string };
};

export function renderCaptureRoutes(): ReactElement {
  return <></>;
}
