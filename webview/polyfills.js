// foliate-js calls both functions, which need Android WebView 117 or iOS 17.4.
Map.groupBy ??= (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

Object.groupBy ??= (items, getKey) =>
  Object.fromEntries(Map.groupBy(items, getKey));

// Native from Android WebView 140 and iOS 18.2.
Uint8Array.fromBase64 ??= base64 => {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
};
