/** `size` is 'thumbnail', or undefined for the full image. */
export function getImageUrl(apiUrl, key, size) {
  const url = `${apiUrl}/covers/${encodeURIComponent(key)}`;
  return size ? `${url}?size=${size}` : url;
}
