import { COVER_COLORS } from '../theme';

/** Maps an id to a stable index below `length`. */
export function getStableIndex(id, length) {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return checksum % length;
}

export function getCoverColor(id) {
  return COVER_COLORS[getStableIndex(id, COVER_COLORS.length)];
}
