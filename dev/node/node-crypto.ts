import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import type { Crypto } from '@/platform/crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const nodeCrypto: Crypto = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()),

  async encryptBytes(plaintext, key, additionalData) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);

    return new Uint8Array(
      Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async decryptBytes(sealedBytes, key, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealedBytes.subarray(0, NONCE_BYTES));
    decipher.setAAD(additionalData).setAuthTag(sealedBytes.subarray(-TAG_BYTES));

    return new Uint8Array(
      Buffer.concat([decipher.update(sealedBytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]),
    );
  },
};
