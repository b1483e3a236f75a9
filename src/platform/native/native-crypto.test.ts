import { nodeCrypto } from '@dev/node/node-crypto';

import { nativeCrypto } from './native-crypto';

jest.mock('expo-crypto', () => {
  const { nodeCrypto: crypto } = jest.requireActual('@dev/node/node-crypto');

  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    AESEncryptionKey: { import: async (bytes) => ({ bytes }) },
    AESSealedData: { fromCombined: (bytes) => ({ bytes }) },
    digest: async (_algorithm, bytes) => (await crypto.computeSha256(bytes)).buffer,
    getRandomValues: (bytes) => bytes.fill(7),
    aesEncryptAsync: async (plaintext, key, { additionalData }) => ({
      combined: () => crypto.encryptBytes(plaintext, key.bytes, additionalData),
    }),
    // Some Android devices append zero bytes.
    aesDecryptAsync: async (sealed, key, { additionalData }) =>
      Uint8Array.of(...(await crypto.decryptBytes(sealed.bytes, key.bytes, additionalData)), 0, 0),
  };
});

const KEY = new Uint8Array(32).fill(1);
const ADDITIONAL_DATA = Uint8Array.of(9);
const PLAINTEXT = Uint8Array.of(1, 2, 0);

test('encrypts in the layout that Node decrypts', async () => {
  const sealedBytes = await nativeCrypto.encryptBytes(PLAINTEXT, KEY, ADDITIONAL_DATA);

  expect(await nodeCrypto.decryptBytes(sealedBytes, KEY, ADDITIONAL_DATA)).toEqual(PLAINTEXT);
});

test('removes the zero bytes that Android appends, and keeps those of the plaintext', async () => {
  const sealedBytes = await nodeCrypto.encryptBytes(PLAINTEXT, KEY, ADDITIONAL_DATA);

  expect(await nativeCrypto.decryptBytes(sealedBytes, KEY, ADDITIONAL_DATA)).toEqual(PLAINTEXT);
});

test('returns a digest as bytes', async () => {
  expect(await nativeCrypto.computeSha256(PLAINTEXT)).toEqual(await nodeCrypto.computeSha256(PLAINTEXT));
});

test('takes random bytes from the secure generator', () => {
  expect(nativeCrypto.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});
