export const EDUCATION_LEVELS = ['basic', 'higher', 'nonformal'];
export const BOOK_FORMATS = ['epub3', 'pdf'];
export const BYTES_PER_MEGABYTE = 1024 * 1024;

// The server enforces these rules; the app only states them.
export const MAX_ACTIVE_LOANS = 5;
export const MAX_WAITING_HOLDS = 10;
export const BORROW_POINTS = 5;
export const FINISH_POINTS = 20;
