import { gcm } from '@noble/ciphers/aes.js';
import { randomBytes } from '@noble/ciphers/utils.js';

export const cipher = {
  createRandomBytes: length => randomBytes(length),
  createUuid: () => crypto.randomUUID(),
  encrypt: ({ key, nonce, additionalData, plaintext }) =>
    gcm(key, nonce, additionalData).encrypt(plaintext),
  decrypt: ({ key, nonce, additionalData, ciphertext }) =>
    gcm(key, nonce, additionalData).decrypt(ciphertext),
};
