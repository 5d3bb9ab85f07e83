import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { Buffer } from 'react-native-quick-crypto';

export const encoding = {
  encodeBase64: bytes => fromByteArray(bytes),
  decodeBase64: text => toByteArray(text),
  encodeUtf8: text => new TextEncoder().encode(text),
  // Hermes has no TextDecoder.
  decodeUtf8: bytes => Buffer.from(bytes).toString('utf8'),
};
