export const DEFERRED_PATH_ATTRIBUTE = 'data-deferred-path';

const MAX_EAGER_MEDIA_SIZE = 512 * 1024;

/** foliate-js reads every `src` before it shows a chapter, so media past the size limit is left for later. */
export function deferLargeMedia(doc, section, archive) {
  const eagerPaths = new Set();
  let eagerSize = 0;
  for (const element of doc.querySelectorAll('[src]:not([src^="data:"])')) {
    const path = String(section.resolveHref(element.getAttribute('src')));
    const size = eagerPaths.has(path) ? 0 : archive.getSize(path);
    if (eagerSize + size <= MAX_EAGER_MEDIA_SIZE) {
      eagerPaths.add(path);
      eagerSize += size;
    } else {
      element.removeAttribute('src');
      element.setAttribute(DEFERRED_PATH_ATTRIBUTE, path);
    }
  }
}
