import { gcm } from '@noble/ciphers/aes.js';

import { cipher } from '../../../src/services/cipher';

// react-native-quick-crypto implements the API of Node's crypto module.
jest.mock('react-native-quick-crypto', () => require('node:crypto'));

const PARAMETERS = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(12).fill(2),
  additionalData: Uint8Array.of(3),
};
const PLAINTEXT = Uint8Array.of(10, 20, 30);

afterEach(() => {
  jest.restoreAllMocks();
});

it('produces the same bytes as an independent AES-256-GCM implementation', () => {
  const expected = gcm(
    PARAMETERS.key,
    PARAMETERS.nonce,
    PARAMETERS.additionalData,
  ).encrypt(PLAINTEXT);

  expect(cipher.encrypt({ ...PARAMETERS, plaintext: PLAINTEXT })).toEqual(
    expected,
  );
});

it.each([0, 1, 1000])('decrypts %i bytes that it encrypted', length => {
  const plaintext = cipher.createRandomBytes(length);
  const ciphertext = cipher.encrypt({ ...PARAMETERS, plaintext });

  expect(cipher.decrypt({ ...PARAMETERS, ciphertext })).toEqual(plaintext);
});

it.each([
  ['another key', { key: new Uint8Array(32) }, /authenticate/],
  [
    'other additional data',
    { additionalData: Uint8Array.of(4) },
    /authenticate/,
  ],
  ['modified ciphertext', { ciphertext: new Uint8Array(19) }, /authenticate/],
  [
    'a truncated tag',
    { ciphertext: new Uint8Array(12) },
    /ciphertext.length=12/,
  ],
])('refuses to decrypt with %s', (_name, overrides, expectedError) => {
  const ciphertext = cipher.encrypt({ ...PARAMETERS, plaintext: PLAINTEXT });

  expect(() =>
    cipher.decrypt({ ...PARAMETERS, ciphertext, ...overrides }),
  ).toThrow(expectedError);
});

it('creates a version 4 UUID', () => {
  expect(cipher.createUuid()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

it('creates UUIDs that do not depend on Math.random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(cipher.createUuid()).not.toBe(cipher.createUuid());
});
