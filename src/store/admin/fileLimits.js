import { CodedError } from '../../api/errors';

const MEBIBYTE = 1024 * 1024;

export const MAX_BOOK_BYTES = 300 * MEBIBYTE;
export const MAX_IMAGE_BYTES = 10 * MEBIBYTE;

// The server's refusal in mid-upload can look like a network failure.
export function validateFileSize({ size }, maxBytes) {
  if (size > maxBytes) {
    throw new CodedError('file_too_large', `size=${size}, limit=${maxBytes}`);
  }
}
