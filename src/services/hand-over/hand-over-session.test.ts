import { PaidFeatureError } from '@/domain/tier';
import { insertTestSignedReport, TEST_SIGNATURE_SVG } from '@tests/support/evidence-builders';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { getHandOverSession, startHandOver } from './hand-over-session';
import { savePin } from './pin';
import { isHandOverSigned, signHandOver } from './sign-hand-over';

async function createCheckInSession(context) {
  const { id: reportId, jobId } = await insertTestDraft(context);

  return { kind: 'report', jobId, reportId, phase: 'checkIn' };
}

async function exhaustAllowance(context) {
  for (let index = 0; index < 3; index += 1) await insertTestSignedReport(context, { state: 'checkedIn' });
}

test('does not lock without a PIN', async () => {
  const { database } = await createTestContext();

  expect(await startHandOver(database, { kind: 'quote', quoteId: 'quote' })).toBe('needsPin');
  expect(await getHandOverSession(database)).toBeNull();
});

test('refuses a fourth free check-in before asking for a PIN', async () => {
  const context = await createTestContext();
  const session = await createCheckInSession(context);
  await exhaustAllowance(context);

  await expect(startHandOver(context.database, session)).rejects.toThrow(PaidFeatureError);
});

test('allows a hand-back when the allowance is exhausted', async () => {
  const context = await createTestContext();
  const session = { ...(await createCheckInSession(context)), phase: 'handBack' };
  await savePin(context, '2468');
  await exhaustAllowance(context);

  expect(await startHandOver(context.database, session)).toBe('started');
});

test('accepts a signature when the allowance runs out during hand-over', async () => {
  const context = await createTestContext();
  const session = await createCheckInSession(context);
  await savePin(context, '2468');
  await startHandOver(context.database, session);
  await exhaustAllowance(context);

  await signHandOver(context, session, TEST_SIGNATURE_SVG);

  expect(await isHandOverSigned(context.database, session)).toBe(true);
});

test('a signed check-in does not count as a signed hand-back', async () => {
  const context = await createTestContext();
  const { id: reportId, jobId } = await insertTestSignedReport(context, { state: 'checkedIn' });

  const session = { kind: 'report', jobId, reportId, phase: 'handBack' };

  expect(await isHandOverSigned(context.database, session)).toBe(false);
});
