import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { UserFacingError } from '@/domain/errors';
import { getRemainingDelayMs, PIN_LENGTH, type PinFailures, RECOVERY_CODE_LENGTH } from '@/domain/pin';
import type { Crypto } from '@/platform/crypto';
import { computeSha256Hex } from '@/services/files/file-store';
import type { ServiceContext } from '@/services/service-context';

const storedPinSchema = z.object({
  salt: z.string(),
  pinHash: z.string(),
  recoveryCodeHash: z.string().nullable(),
});

const STORED_PIN: LocalValue<z.infer<typeof storedPinSchema> | null> = {
  key: 'handOverPin',
  schema: storedPinSchema.nullable(),
  defaultValue: null,
};

const PIN_FAILURES: LocalValue<PinFailures> = {
  key: 'handOverPinFailures',
  schema: z.object({ count: z.int(), lastFailedAt: z.number() }),
  defaultValue: { count: 0, lastFailedAt: 0 },
};

const SALT_BYTE_COUNT = 16;
const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

function hashSecret(crypto: Crypto, salt: string, secret: string): Promise<string> {
  return computeSha256Hex(crypto, utf8ToBytes(`${salt}:${secret}`));
}

function createRecoveryCode(crypto: Crypto): string {
  return Array.from(crypto.getRandomBytes(RECOVERY_CODE_LENGTH), (byte) => byte % 10).join('');
}

function resetFailures(database: Database): Promise<void> {
  return writeLocalValue(database, PIN_FAILURES, PIN_FAILURES.defaultValue);
}

export async function hasPin(database: Database): Promise<boolean> {
  return (await readLocalValue(database, STORED_PIN)) !== null;
}

/** Replaces the PIN. Returns a recovery code when the device has no screen lock to recover with. */
export async function savePin({ database, platform }: ServiceContext, pin: string): Promise<string | null> {
  if (!PIN_PATTERN.test(pin))
    throw new RangeError(`pin must be ${PIN_LENGTH} digits, received ${pin.length} characters`);

  const { crypto, deviceAuthentication } = platform;
  const recoveryCode = (await deviceAuthentication.isAvailable()) ? null : createRecoveryCode(crypto);
  const salt = bytesToHex(crypto.getRandomBytes(SALT_BYTE_COUNT));
  const pinHash = await hashSecret(crypto, salt, pin);
  const recoveryCodeHash = recoveryCode && (await hashSecret(crypto, salt, recoveryCode));

  await database.runTransaction(async (transaction) => {
    await writeLocalValue(transaction, STORED_PIN, { salt, pinHash, recoveryCodeHash });
    await resetFailures(transaction);
  });

  return recoveryCode;
}

export function clearPin(database: Database): Promise<void> {
  return writeLocalValue(database, STORED_PIN, null);
}

export async function getPinDelayMs(database: Database): Promise<number> {
  return getRemainingDelayMs(await readLocalValue(database, PIN_FAILURES), database.getNow());
}

function countAttempt(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const now = transaction.getNow();
    const failures = await readLocalValue(transaction, PIN_FAILURES);
    const delayMs = getRemainingDelayMs(failures, now);
    if (delayMs > 0) throw new UserFacingError(`PIN entry is delayed by ${delayMs} ms`, 'Too many tries');

    await writeLocalValue(transaction, PIN_FAILURES, { count: failures.count + 1, lastFailedAt: now });
  });
}

/** Throws `UserFacingError` when `pin` is wrong or entry is delayed. */
export async function verifyPin({ database, platform }: ServiceContext, pin: string): Promise<void> {
  // Counted before the comparison, so that ending the app cannot skip a failure.
  await countAttempt(database);

  const storedPin = await readLocalValue(database, STORED_PIN);
  if (!storedPin || storedPin.pinHash !== (await hashSecret(platform.crypto, storedPin.salt, pin)))
    throw new UserFacingError('pin does not match the stored hash', 'Wrong PIN. Try again.');

  await resetFailures(database);
}

/** Throws `UserFacingError` when `code` is wrong. It is too long to guess by hand, so it has no delay. */
export async function verifyRecoveryCode(
  { database, platform }: ServiceContext,
  code: string,
): Promise<void> {
  const storedPin = await readLocalValue(database, STORED_PIN);

  if (!storedPin || storedPin.recoveryCodeHash !== (await hashSecret(platform.crypto, storedPin.salt, code)))
    throw new UserFacingError('code does not match the stored hash', 'Wrong code. Try again.');
}

/** Starts "Forgot PIN" with the device's own authentication, where there is one. */
export async function startPinRecovery({
  database,
  platform: { deviceAuthentication },
}: ServiceContext): Promise<'verified' | 'needsRecoveryCode'> {
  if (await deviceAuthentication.isAvailable()) {
    if (await deviceAuthentication.authenticateOwner('Reset your hand-over PIN')) return 'verified';

    throw new UserFacingError('authenticateOwner returned false', 'Couldn’t confirm it’s you.');
  }

  if ((await readLocalValue(database, STORED_PIN))?.recoveryCodeHash) return 'needsRecoveryCode';

  throw new UserFacingError(
    'device authentication is unavailable and recoveryCodeHash is null',
    'Turn this device’s screen lock back on, then try again.',
  );
}
