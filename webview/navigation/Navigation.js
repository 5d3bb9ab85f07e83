import { TargetNotFoundError } from '../errors';
import { findPassageMatches } from '../text/matching';
import { getTextIndex } from '../text/TextIndex';
import { findAdjacentSection, resolveHref } from './destinations';

/** Turns the protocol's targets into destinations and shows them. */
export class Navigation {
  #book;
  #contents;
  #pages;
  #view;
  #marks;

  constructor({ book, contents, pages, view, marks }) {
    this.#book = book;
    this.#contents = contents;
    this.#pages = pages;
    this.#view = view;
    this.#marks = marks;
  }

  async openAt(target) {
    const destination = target && (await this.#resolveTarget(target));
    await this.#showDestination(
      destination ?? { index: findAdjacentSection(this.#book, -1, 1) },
      'open',
    );
  }

  async goTo(target) {
    const destination = await this.#resolveTarget(target);
    if (!destination) {
      throw new TargetNotFoundError(
        `No destination for target=${JSON.stringify(target)}`,
      );
    }
    await this.#showDestination(destination, 'jump');
  }

  /** Returns the `next` or `previous` contents entry, or the adjacent section where the contents have none. */
  findChapter(direction) {
    const { location } = this.#view;
    const entry = this.#contents.findNeighbors(location)[direction];
    const index = findAdjacentSection(
      this.#book,
      location.index,
      direction === 'next' ? 1 : -1,
    );
    return entry ?? (index === null ? null : { index });
  }

  async turnChapter(direction) {
    const destination = this.findChapter(direction);
    if (destination) {
      await this.#showDestination(destination, 'jump');
    }
  }

  async #showDestination(destination, reason) {
    await this.#view.moveTo(destination, reason);
    this.#marks.setGroup('passage', destination.spans ?? []);
  }

  async #resolveTarget(target) {
    if (target.href) {
      return resolveHref(this.#book, target.href);
    }
    // A search result has a pageLabel too, but its locator is more precise.
    if (target.pageLabel && !target.locator) {
      return this.#pages.findEntryByLabel(target.pageLabel);
    }
    const destination = target.locator
      ? await this.#resolveLocator(target)
      : null;
    const hasProgress = typeof target.progress === 'number';
    return (
      destination ??
      (hasProgress ? this.#book.resolveProgress(target.progress) : null)
    );
  }

  async #resolveLocator(target) {
    const destination = this.#book.resolveLocator(target.locator);
    if (!destination) {
      return null;
    }
    const doc = await this.#book.loadDocument(destination.index);
    const range = destination.findRange(doc);
    if (target.text && target.matches) {
      const textIndex = getTextIndex(doc);
      const spans = findPassageMatches(
        textIndex.text,
        target,
        range ? textIndex.getStart(range) : 0,
      );
      if (spans.length > 0) {
        const findRange = displayedDocument =>
          getTextIndex(displayedDocument).createRange(spans[0]);
        return { index: destination.index, findRange, spans };
      }
    }
    return range ? destination : null;
  }
}
