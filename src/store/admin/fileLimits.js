import { CodedError } from '../../api/errors';
import { BYTES_PER_MEGABYTE } from '../../constants';

export const MAX_BOOK_BYTES = 300 * BYTES_PER_MEGABYTE;
export const MAX_IMAGE_BYTES = 10 * BYTES_PER_MEGABYTE;

// The server's refusal in mid-upload can look like a network failure.
export function validateFileSize({ size }, maxBytes) {
  if (size > maxBytes) {
    throw new CodedError('file_too_large', `size=${size}, limit=${maxBytes}`);
  }
}
