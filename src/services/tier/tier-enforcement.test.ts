import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { PaidFeatureError } from '@/domain/tier';
import { pickLogo } from '@/services/settings/logo';
import { saveSettings } from '@/services/settings/save-settings';
import { insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { assertCheckInAllowed } from './allowance';
import { storeEntitlement } from './entitlement';
import { getCurrentWaiverText } from './waiver';

async function createContextWithCheckIns(checkInCount: number) {
  const context = await createTestContext();
  for (let index = 0; index < checkInCount; index += 1)
    await insertTestSignedReport(context, { state: 'checkedIn' });

  return context;
}

async function createLapsedContextWithWaiver() {
  const context = await createTestContext();
  await grantPaidTier(context);
  await saveSettings(context.database, { customWaiverText: 'My own wording.' });
  await storeEntitlement(context.database, { tier: 'pro', expiresAt: context.database.getNow() });

  return context;
}

test('allows a third check-in on the free tier', async () => {
  const { database } = await createContextWithCheckIns(2);

  await expect(assertCheckInAllowed(database)).resolves.toBeUndefined();
});

test('counts a check-in whose job was cancelled', async () => {
  const context = await createContextWithCheckIns(2);
  const job = await insertTestJob(context.database);
  await insertTestSignedReport(context, { jobId: job.id, state: 'checkedIn' });

  await recordJobStatus(context.database, job.id, 'cancelled');

  await expect(assertCheckInAllowed(context.database)).rejects.toThrow(PaidFeatureError);
});

test('resets the allowance at the start of the local month', async () => {
  const { database, platform } = await createContextWithCheckIns(3);

  platform.clock.now = new Date(2027, 1, 1).getTime();

  await expect(assertCheckInAllowed(database)).resolves.toBeUndefined();
});

test('allows a fourth check-in on the paid tier', async () => {
  const context = await createContextWithCheckIns(3);

  await grantPaidTier(context);

  await expect(assertCheckInAllowed(context.database)).resolves.toBeUndefined();
});

test.each([{ brandColor: '#ff8800' }, { customWaiverText: 'Mine' }])(
  'refuses to save %j on the free tier',
  async (changes) => {
    const { database } = await createTestContext();

    await expect(saveSettings(database, changes)).rejects.toThrow(PaidFeatureError);
  },
);

test('refuses to pick a logo on the free tier', async () => {
  await expect(pickLogo(await createTestContext())).rejects.toThrow(PaidFeatureError);
});

test('uses the default waiver after a lapse', async () => {
  const { database } = await createLapsedContextWithWaiver();

  expect(await getCurrentWaiverText(database)).toBe(DEFAULT_WAIVER_TEXT);
});

test('uses the custom waiver again after a renewal', async () => {
  const context = await createLapsedContextWithWaiver();

  await grantPaidTier(context);

  expect(await getCurrentWaiverText(context.database)).toBe('My own wording.');
});
