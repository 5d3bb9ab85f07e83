/** Counts code points, because the server rejects half a surrogate pair. */
export function truncateText(text, maxLength) {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters.slice(0, maxLength - 1).join('')}…`
    : text;
}
