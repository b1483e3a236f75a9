import { screen } from '@testing-library/react-native';

import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { getCurrentRouteName, openRoute, pressControls, renderApp } from '@tests/support/render-app';
import { createTestContext } from '@tests/support/test-context';

async function renderAppAtLimit() {
  const context = await createTestContext();
  const checkedInJob = await insertTestJob(context.database);
  const fourthJob = await insertTestJob(context.database);
  await insertTestSignedReport(context, { state: 'completed' });
  await insertTestSignedReport(context, { state: 'completed' });
  await insertTestSignedReport(context, { jobId: checkedInJob.id, state: 'checkedIn' });

  return { ...(await renderApp(context)), checkedInJob, fourthJob };
}

test('opens the paywall for a fourth check-in and leaves the job scheduled', async () => {
  const { database, fourthJob } = await renderAppAtLimit();
  await openRoute('Job', { jobId: fourthJob.id });

  await pressControls('Start check-in');

  expect(await screen.findByText('You’ve used this month’s 3 free check-ins')).toBeOnTheScreen();
  expect((await getJobSummary(database, fourthJob.id)).status).toBe('scheduled');
});

test('shows the count of check-ins on Today', async () => {
  await renderAppAtLimit();

  expect(await screen.findByText('3 of 3 free check-ins used')).toBeOnTheScreen();
});

test('continues into the check-in after a purchase', async () => {
  const { fourthJob } = await renderAppAtLimit();
  await openRoute('Job', { jobId: fourthJob.id });

  await pressControls('Start check-in', 'Start 7-day free trial');

  expect(getCurrentRouteName()).toBe('CheckIn');
});

test('starts a hand-back at the limit', async () => {
  const { checkedInJob } = await renderAppAtLimit();
  await openRoute('Job', { jobId: checkedInJob.id });

  await pressControls('Start hand-back');

  expect(getCurrentRouteName()).toBe('HandBack');
});
