import { localState } from '@/db/schema/settings-tables';
import { createTestContext } from '@tests/support/test-context';

import { getPinDelayMs, savePin, startPinRecovery, verifyPin, verifyRecoveryCode } from './pin';

const PIN = '2468';

async function createContextWithPin({ hasPasscode = true } = {}) {
  const context = await createTestContext();
  context.platform.deviceAuthentication.hasPasscode = hasPasscode;

  return { ...context, recoveryCode: await savePin(context, PIN) };
}

async function failAttempts(context, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1)
    await expect(verifyPin(context, '0000')).rejects.toThrow('does not match');
}

async function readStoredPin({ database }) {
  const rows = await database.orm.select().from(localState);

  return JSON.parse(rows.find((row) => row.key === 'handOverPin').value);
}

test('stores a salt and hashes, but neither the PIN nor the recovery code', async () => {
  const context = await createContextWithPin({ hasPasscode: false });

  expect(await readStoredPin(context)).toEqual({
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    pinHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    recoveryCodeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('hashes the same PIN differently each time', async () => {
  const context = await createContextWithPin();
  const { pinHash } = await readStoredPin(context);

  await savePin(context, PIN);

  expect((await readStoredPin(context)).pinHash).not.toBe(pinHash);
});

test.each(['', '123', '12345', 'abcd'])('refuses to save the PIN %j', async (pin) => {
  await expect(savePin(await createTestContext(), pin)).rejects.toThrow('pin must be 4 digits');
});

test('refuses the previous PIN after a change', async () => {
  const context = await createContextWithPin();

  await savePin(context, '9753');

  await expect(verifyPin(context, PIN)).rejects.toThrow('does not match');
});

test('refuses even the correct PIN during a delay, after a restart', async () => {
  const context = await createContextWithPin();
  await failAttempts(context, 5);

  const restartedContext = await createTestContext(context.platform);

  await expect(verifyPin(restartedContext, PIN)).rejects.toThrow('delayed by 30000 ms');
});

test('a correct PIN resets the failure count', async () => {
  const context = await createContextWithPin();
  await failAttempts(context, 4);

  await verifyPin(context, PIN);
  await failAttempts(context, 4);

  expect(await getPinDelayMs(context.database)).toBe(0);
});

test('refuses recovery when device authentication fails', async () => {
  const context = await createContextWithPin();
  context.platform.deviceAuthentication.isOwnerPresent = false;

  await expect(startPinRecovery(context)).rejects.toThrow('authenticateOwner returned false');
});

test('refuses a wrong recovery code', async () => {
  const context = await createContextWithPin({ hasPasscode: false });
  const wrongCode = context.recoveryCode === '00000000' ? '11111111' : '00000000';

  await expect(verifyRecoveryCode(context, wrongCode)).rejects.toThrow('does not match');
});

test('says how to recover when the passcode was removed after the PIN was created', async () => {
  const context = await createContextWithPin();
  context.platform.deviceAuthentication.hasPasscode = false;

  await expect(startPinRecovery(context)).rejects.toMatchObject({
    userMessage: 'Turn this device’s screen lock back on, then try again.',
  });
});
