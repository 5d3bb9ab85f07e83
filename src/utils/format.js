import { format } from 'date-fns/format';

import { BYTES_PER_MEGABYTE } from '../constants';

const MIN_DISPLAYED_MEGABYTES = 0.1;

/** Returns the number without a unit: one decimal below 10 MB, else none. */
export function formatMegabytes(byteCount) {
  if (byteCount === 0) {
    return '0';
  }
  const megabytes = Math.max(
    byteCount / BYTES_PER_MEGABYTE,
    MIN_DISPLAYED_MEGABYTES,
  );
  return megabytes.toFixed(megabytes < 10 ? 1 : 0);
}

export function formatPercent(fraction) {
  return Math.round(fraction * 100);
}

export function formatNumber(value) {
  return value.toLocaleString('en');
}

export function formatShortDate(date) {
  return format(date, 'd MMM');
}

export function formatMediumDate(date) {
  return format(date, 'd MMM yyyy');
}

export function formatLongDate(date) {
  return format(date, 'd MMMM yyyy');
}

export function formatTime(date) {
  return format(date, 'HH:mm');
}

/** Joins the non-empty parts for display: "John Dewey · ePUB". */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts into one screen-reader label. */
export function joinLabel(parts) {
  return parts.filter(Boolean).join(', ');
}
