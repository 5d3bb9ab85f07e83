import { encoding } from '../../../src/services/encoding';

// The native libraries implement the APIs of base64-js and Node's Buffer.
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('react-native-quick-crypto', () => require('node:buffer'));

it.each(['', 'vote', 'การเลือกตั้ง 🗳'])('round-trips %p through UTF-8', text => {
  expect(encoding.decodeUtf8(encoding.encodeUtf8(text))).toBe(text);
});

it('decodes only the bytes of a subarray', () => {
  const bytes = encoding.encodeUtf8('ballot box').subarray(7);

  expect(encoding.decodeUtf8(bytes)).toBe('box');
});

it('round-trips bytes through base64', () => {
  const bytes = Uint8Array.of(0, 251, 255);

  expect(encoding.decodeBase64(encoding.encodeBase64(bytes))).toEqual(bytes);
});
