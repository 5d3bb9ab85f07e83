import { getTextIndex } from '../text/TextIndex';
import { resolveHref } from './destinations';

function flattenItems(items, depth) {
  return items.flatMap(item => {
    const descendants = flattenItems(item.subitems ?? [], depth + 1);
    // A heading without a link leads to its first linked descendant.
    const href = item.href ?? descendants[0]?.href;
    const label = item.label?.trim();
    return href && label
      ? [{ ...item, href, label, depth: item.depth ?? depth }, ...descendants]
      : descendants;
  });
}

function comparePositions(first, second) {
  return first.index - second.index || first.offset - second.offset;
}

/** The table of contents or the print page list, as flat `entries` that are also destinations. */
export class Outline {
  entries;
  #book;
  #sortedEntries = new WeakMap();

  constructor(book, items) {
    this.#book = book;
    this.entries = flattenItems(items, 0).flatMap(
      ({ label, href, depth, progress }, id) => {
        const destination = resolveHref(book, href);
        return destination
          ? [{ id, label, href, depth, progress, ...destination }]
          : [];
      },
    );
  }

  /** An entry that has not been measured has the progress of its section's start. */
  listEntries() {
    return this.entries.map(({ id, label, href, depth, progress, index }) => ({
      id,
      label,
      href,
      depth,
      progress: progress ?? this.#book.getProgress(index),
    }));
  }

  getLabelRange() {
    const { entries } = this;
    return entries.length > 0
      ? { firstLabel: entries[0].label, lastLabel: entries.at(-1).label }
      : null;
  }

  findEntryByLabel(label) {
    const expectedLabel = label.trim().toLowerCase();
    return this.entries.find(
      entry => entry.label.toLowerCase() === expectedLabel,
    );
  }

  async measureEntries() {
    for (const entry of this.entries) {
      if (entry.fragment && entry.progress === undefined) {
        const doc = await this.#book.loadDocument(entry.index);
        entry.progress = this.#book.getProgress(
          entry.index,
          entry.findRange(doc),
        );
      }
    }
  }

  /** Returns the entries around a point. Those in its section carry their text `offset`. */
  findNeighbors({ index, doc, point }) {
    const entries = this.#sortEntries(index, doc);
    const position = { index, offset: getTextIndex(doc).getStart(point) };
    const current = entries.findLast(
      entry => comparePositions(entry, position) <= 0,
    );
    return {
      previous:
        current &&
        entries.findLast(entry => comparePositions(entry, current) < 0),
      current,
      next: entries.find(entry => comparePositions(entry, position) > 0),
    };
  }

  #sortEntries(index, doc) {
    if (!this.#sortedEntries.has(doc)) {
      const entries = this.entries.map(entry => {
        const range = entry.index === index && entry.findRange(doc);
        return {
          ...entry,
          offset: range ? getTextIndex(doc).getStart(range) : 0,
        };
      });
      this.#sortedEntries.set(doc, entries.sort(comparePositions));
    }
    return this.#sortedEntries.get(doc);
  }
}
