import {
  createCipheriv,
  createDecipheriv,
  randomBytes,
} from 'react-native-quick-crypto';
import uuid from 'react-native-uuid';

const ALGORITHM = 'aes-256-gcm';
const TAG_LENGTH = 16;

function createRandomBytes(length) {
  return new Uint8Array(randomBytes(length));
}

function createUuid() {
  // Without the random option, uuid.v4 uses Math.random.
  return uuid.v4({ random: createRandomBytes(16) });
}

/** Returns the ciphertext followed by the authentication tag. */
function encrypt({ key, nonce, additionalData, plaintext }) {
  const encryptor = createCipheriv(ALGORITHM, key, nonce);
  encryptor.setAAD(additionalData);
  const output = new Uint8Array(plaintext.length + TAG_LENGTH);
  output.set(encryptor.update(plaintext));
  // GCM has no padding, so final only computes the tag.
  encryptor.final();
  output.set(encryptor.getAuthTag(), plaintext.length);
  return output;
}

/** Throws when the tag at the end of ciphertext does not authenticate it. */
function decrypt({ key, nonce, additionalData, ciphertext }) {
  if (ciphertext.length < TAG_LENGTH) {
    throw new Error(
      `ciphertext.length=${ciphertext.length} is less than the ${TAG_LENGTH}-byte tag`,
    );
  }
  const decryptor = createDecipheriv(ALGORITHM, key, nonce);
  decryptor.setAAD(additionalData);
  decryptor.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
  const plaintext = decryptor.update(ciphertext.subarray(0, -TAG_LENGTH));
  decryptor.final();
  return new Uint8Array(plaintext);
}

export const cipher = { createRandomBytes, createUuid, encrypt, decrypt };
