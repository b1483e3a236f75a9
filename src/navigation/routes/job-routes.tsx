import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { BookQuoteScreen } from '@/screens/jobs/book-quote-screen';
import { JobEditorScreen } from '@/screens/jobs/job-editor-screen';
import { JobLinesScreen } from '@/screens/jobs/job-lines-screen';
import { JobScreen } from '@/screens/jobs/job-screen';
import { NewJobScreen } from '@/screens/jobs/new-job-screen';
import { RescheduleJobScreen } from '@/screens/jobs/reschedule-job-screen';
import type { NewJobOrigin } from '@/services/jobs/new-job-defaults';

export type JobParamList = {
  Job: { jobId: string };
  NewJob: NewJobOrigin | undefined;
  BookQuote: { quoteId: string };
  /** Edits the address, duration and notes. */
  JobEditor: { jobId: string };
  /** Edits the lines that the job and its invoice share. */
  JobLines: { jobId: string };
  RescheduleJob: { jobId: string };
};

export function renderJobRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Job" component={JobScreen} />
      <RootStack.Screen name="NewJob" component={NewJobScreen} />
      <RootStack.Screen name="BookQuote" component={BookQuoteScreen} />
      <RootStack.Screen name="JobEditor" component={JobEditorScreen} />
      <RootStack.Screen name="JobLines" component={JobLinesScreen} />
      <RootStack.Screen name="RescheduleJob" component={RescheduleJobScreen} />
    </>
  );
}
