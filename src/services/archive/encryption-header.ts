import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Crypto } from '@/platform/crypto';
import { TIME_SLICE_MS } from '@/services/files/time-slicer';

import { ArchiveError } from './archive-error';
import type { ArchiveTask } from './archive-task';

// docs/archive-format.md specifies the layout.

export const ENCRYPTION_MAGIC = 'CURBSHINEAES';
export const ENCRYPTION_HEADER_BYTES = 80;

const ENCRYPTION_VERSION = 1;
const SALT_OFFSET = 16;
const KEY_CHECK_OFFSET = 32;
const CHECKSUM_OFFSET = 72;
const KEY_BYTES = 32;

// scrypt's N is 2 to the power of the cost. The maximum needs 128 MiB.
const DEFAULT_SCRYPT_COST = 15;
const MAX_SCRYPT_COST = 17;
const SCRYPT_BLOCK_SIZE = 8;
const SCRYPT_PARALLELISM = 1;

export interface ArchiveKey {
  key: Uint8Array;
  header: Uint8Array;
}

function deriveKey(password: string, salt: Uint8Array, cost: number, task: ArchiveTask): Promise<Uint8Array> {
  // Keyboards encode an accented letter in more than one way.
  return scryptAsync(utf8ToBytes(password.normalize('NFKC')), salt, {
    N: 2 ** cost,
    r: SCRYPT_BLOCK_SIZE,
    p: SCRYPT_PARALLELISM,
    dkLen: KEY_BYTES,
    asyncTick: TIME_SLICE_MS,
    onProgress: (fraction) => task.reportProgress('derivingKey', fraction),
  });
}

/** The checksum tells a damaged header from a wrong password. */
async function computeChecksum(crypto: Crypto, bytes: Uint8Array): Promise<Uint8Array> {
  return (await crypto.computeSha256(bytes)).subarray(0, ENCRYPTION_HEADER_BYTES - CHECKSUM_OFFSET);
}

/** Derives a key from `password` and a new salt, and builds the header that lets it be derived again. */
export async function createArchiveKey(
  crypto: Crypto,
  password: string,
  task: ArchiveTask,
  cost: number = DEFAULT_SCRYPT_COST,
): Promise<ArchiveKey> {
  const magic = utf8ToBytes(ENCRYPTION_MAGIC);
  const salt = crypto.getRandomBytes(KEY_CHECK_OFFSET - SALT_OFFSET);
  const key = await deriveKey(password, salt, cost, task);

  const parameters = concatBytes(
    magic,
    Uint8Array.of(ENCRYPTION_VERSION, cost, SCRYPT_BLOCK_SIZE, SCRYPT_PARALLELISM),
    salt,
  );
  const body = concatBytes(parameters, await crypto.encryptBytes(magic, key, parameters));

  return { key, header: concatBytes(body, await computeChecksum(crypto, body)) };
}

/** Validates `header` and returns its scrypt cost. */
async function parseScryptCost(crypto: Crypto, header: Uint8Array): Promise<number> {
  if (header.length < ENCRYPTION_HEADER_BYTES) {
    throw new ArchiveError('truncated', `encryption header has ${header.length} bytes`);
  }

  const [version = 0, cost = 0, blockSize, parallelism] = header.subarray(
    ENCRYPTION_MAGIC.length,
    SALT_OFFSET,
  );
  if (version > ENCRYPTION_VERSION)
    throw new ArchiveError('newerVersion', `encryption version is ${version}`);

  const expectedChecksum = await computeChecksum(crypto, header.subarray(0, CHECKSUM_OFFSET));
  if (bytesToHex(expectedChecksum) !== bytesToHex(header.subarray(CHECKSUM_OFFSET))) {
    throw new ArchiveError('altered', 'encryption header differs from its checksum');
  }

  if (
    cost < 1 ||
    cost > MAX_SCRYPT_COST ||
    blockSize !== SCRYPT_BLOCK_SIZE ||
    parallelism !== SCRYPT_PARALLELISM
  ) {
    throw new ArchiveError('altered', `unsupported scrypt cost ${cost}, r ${blockSize}, p ${parallelism}`);
  }
  return cost;
}

export async function unlockArchiveKey(
  crypto: Crypto,
  header: Uint8Array,
  password: string | null,
  task: ArchiveTask,
): Promise<ArchiveKey> {
  const cost = await parseScryptCost(crypto, header);
  if (password === null)
    throw new ArchiveError('passwordRequired', 'password is null for an encrypted archive');

  const key = await deriveKey(password, header.subarray(SALT_OFFSET, KEY_CHECK_OFFSET), cost, task);
  const keyCheck = header.subarray(KEY_CHECK_OFFSET, CHECKSUM_OFFSET);

  try {
    await crypto.decryptBytes(keyCheck, key, header.subarray(0, KEY_CHECK_OFFSET));
  } catch (cause) {
    throw new ArchiveError('wrongPassword', 'key check failed authentication', { cause });
  }

  return { key, header };
}
