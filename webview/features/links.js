import { sendMessage } from '../bridge';
import { resolveHref } from '../navigation/destinations';
import { readFootnote } from './footnotes';

const XLINK_NAMESPACE = 'http://www.w3.org/1999/xlink';
const EXTERNAL_URL = /^(https?|mailto):/i;
const URL_SCHEME = /^[a-z][a-z\d+.-]*:/i;

export function findLink(element) {
  return element.closest('a[*|href], area[href]');
}

export async function followLink({ book, view, navigation }, link) {
  const value = (
    link.getAttribute('href') ?? link.getAttributeNS(XLINK_NAMESPACE, 'href')
  ).trim();
  if (EXTERNAL_URL.test(value)) {
    sendMessage('externalLinkTapped', { url: value });
  }
  if (URL_SCHEME.test(value)) {
    return;
  }
  const href = String(
    book.sections[view.getSectionIndex(link.ownerDocument)].resolveHref(value),
  );
  const destination = resolveHref(book, href);
  const text = destination && (await readFootnote(book, link, destination));
  if (text) {
    sendMessage('footnoteOpened', { text, href });
  } else {
    await navigation.goTo({ href });
  }
}
