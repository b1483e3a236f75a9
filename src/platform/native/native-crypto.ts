import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { type Crypto, SEAL_OVERHEAD_BYTES } from '@/platform/crypto';

export const nativeCrypto: Crypto = {
  createUuid: () => randomUUID(),

  // expo-crypto's own getRandomBytes uses Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),

  async computeSha256(bytes) {
    return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
  },

  async encryptBytes(plaintext, key, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });

    return sealedData.combined();
  },

  async decryptBytes(sealedBytes, key, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealedBytes);
    const plaintext = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
      additionalData,
    });

    // Some Android devices append zero bytes to the plaintext.
    return plaintext.subarray(0, sealedBytes.length - SEAL_OVERHEAD_BYTES);
  },
};
