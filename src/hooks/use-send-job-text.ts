import { type JobTextKind, sendJobText } from '@/services/jobs/job-messages';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';

/** The mutation's input is the job's ID. */
export function useSendJobText(kind: JobTextKind): ServiceMutation<string> {
  return useServiceMutation((context, jobId: string) => sendJobText(context, jobId, kind));
}
