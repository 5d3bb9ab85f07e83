import { selectContents } from '../text/ranges';

export function findFragment(doc, fragment) {
  return (
    doc.getElementById(fragment) ??
    doc.querySelector(`a[name="${CSS.escape(fragment)}"]`)
  );
}

/** A destination is `{ index, findRange }`. This one is the start of its section when the fragment is missing. */
export function resolveHref(book, href) {
  const [path, fragment] = href.split('#');
  const index = book.findSectionIndex(path);
  function findRange(doc) {
    const element = fragment ? findFragment(doc, fragment) : null;
    return doc.body.contains(element) ? selectContents(element) : null;
  }
  return index === null ? null : { index, fragment, findRange };
}

/** Returns the index of the nearest linear section in the direction of `step` (1 or -1), or null. */
export function findAdjacentSection({ sections }, fromIndex, step) {
  let index = fromIndex + step;
  while (sections[index]?.linear === 'no') {
    index += step;
  }
  return sections[index] ? index : null;
}
