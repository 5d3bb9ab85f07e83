import { XHTML_NAMESPACE } from './parseChapter';

const ACTIVE_ELEMENTS =
  'script, iframe, frame, embed, base, meta[http-equiv], link:not([rel="stylesheet" i])';

/**
 * Removes what could run or open a connection. The Content-Security-Policy blocks
 * scripts and loads, but not the connection that a preconnect hint or a frame opens.
 */
export function sanitizeChapter(doc) {
  for (const element of doc.querySelectorAll(ACTIVE_ELEMENTS)) {
    // A CFI counts sibling elements, so a placeholder keeps the server's locators valid.
    element.replaceWith(doc.createElementNS(XHTML_NAMESPACE, 'template'));
  }
  for (const element of doc.querySelectorAll('object, [srcset], [autoplay]')) {
    // Without these attributes the engine uses an object's fallback content and an image's src.
    element.removeAttribute('data');
    element.removeAttribute('srcset');
    element.removeAttribute('autoplay');
  }
}
