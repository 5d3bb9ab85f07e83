import { Overlayer } from 'foliate-js/overlayer.js';

import { getTextIndex } from '../text/TextIndex';

/** Draws named groups of marks over the displayed chapter. They vanish with it; a fixed layout has none. */
export class Marks {
  #overlayer = null;
  #doc = null;
  #keysByGroup = new Map();

  constructor(view) {
    view.layout.renderer.addEventListener('create-overlayer', ({ detail }) => {
      this.#doc = detail.doc;
      this.#overlayer = new Overlayer(detail.doc);
      this.#overlayer.element.setAttribute('aria-hidden', 'true');
      this.#keysByGroup.clear();
      detail.attach(this.#overlayer);
    });
  }

  /** Replaces a group. A mark is a span with an optional `color`, `annotationId` and `isUnderlined`. */
  setGroup(groupName, marks) {
    if (!this.#overlayer) {
      return;
    }
    this.#keysByGroup
      .get(groupName)
      ?.forEach(key => this.#overlayer.remove(key));
    this.#keysByGroup.set(
      groupName,
      marks.flatMap(mark => this.#drawMark(mark)),
    );
  }

  findAnnotationId({ clientX, clientY }) {
    const [key] = this.#overlayer?.hitTest({ x: clientX, y: clientY }) ?? [];
    return key?.annotationId ?? null;
  }

  #drawMark({
    start,
    end,
    color = 'var(--reader-mark)',
    annotationId,
    isUnderlined,
  }) {
    const textIndex = getTextIndex(this.#doc);
    const { writingMode } = this.#doc.defaultView.getComputedStyle(
      this.#doc.body,
    );
    const styles = [[Overlayer.highlight, { color }]];
    if (isUnderlined) {
      styles.push([
        Overlayer.underline,
        { color: 'var(--reader-text)', width: 1, writingMode },
      ]);
    }
    return textIndex.splitSpan({ start, end }).flatMap(span =>
      styles.map(([draw, options]) => {
        const key = { annotationId };
        this.#overlayer.add(key, textIndex.createRange(span), draw, options);
        return key;
      }),
    );
  }
}
