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
