import QuickLRU from 'quick-lru';

/** Wraps a function of one key so that it reuses its most recent results. */
export function cacheResults(load, maxSize) {
  const results = new QuickLRU({ maxSize });
  return key => {
    if (!results.has(key)) {
      results.set(key, load(key));
    }
    return results.get(key);
  };
}
