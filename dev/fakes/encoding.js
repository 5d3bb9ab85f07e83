import { fromByteArray, toByteArray } from 'base64-js';

export const encoding = {
  encodeBase64: fromByteArray,
  decodeBase64: toByteArray,
  encodeUtf8: text => new TextEncoder().encode(text),
  decodeUtf8: bytes =>
    new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes),
};
