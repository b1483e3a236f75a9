/** The nonce and the tag that `encryptBytes` adds. */
export const SEAL_OVERHEAD_BYTES = 28;

export interface Crypto {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** AES-256-GCM. Returns a random 12-byte nonce, the ciphertext and a 16-byte tag, in that order. */
  encryptBytes(plaintext: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Reverses `encryptBytes`. Rejects when authentication fails. */
  decryptBytes(sealedBytes: Uint8Array, key: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}
