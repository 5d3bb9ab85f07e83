// These functions run in the browser.

/** Finds controls without a role, without a label or with a small target. */
export function findControlFaults(minTargetSize) {
  const inputSelector = 'input, textarea';
  // .pdf-container is the scroll view of the preview's stand-in for PdfView.
  const controls = [
    ...document.querySelectorAll(
      `[tabindex="0"]:not(.pdf-container), [aria-disabled], [role="slider"], button, ${inputSelector}`,
    ),
  ].filter(
    element =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
  );

  return controls.flatMap(control => {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.outerHTML.slice(0, 200);
    return [
      !control.role && !control.matches(inputSelector) && `${name} has no role`,
      !control.ariaLabel && `${name} has no label`,
      Math.round(Math.min(width, height)) < minTargetSize &&
        `${name} has width=${width}, height=${height}`,
    ].filter(Boolean);
  });
}

/** Finds text that crosses the side of a view around it, unless that view scrolls or truncates. */
export function findHorizontalOverflows() {
  function isOverflowing(textNode) {
    const range = new Range();
    range.selectNodeContents(textNode);
    const textBounds = range.getBoundingClientRect();
    // A line's trailing space may hang outside its view.
    const tolerance =
      parseFloat(getComputedStyle(textNode.parentElement).fontSize) / 3;

    for (let view = textNode.parentElement; view; view = view.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(view);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') {
        return false;
      }
      const { left, right, width } = view.getBoundingClientRect();
      if (
        width > 0 &&
        (textBounds.left < left - tolerance ||
          textBounds.right > right + tolerance)
      ) {
        return true;
      }
    }
    return false;
  }

  return [...document.querySelectorAll('#root *')]
    .filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
    )
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE && isOverflowing(node))
    .map(node => `"${node.textContent}" overflows horizontally`);
}

/** Lists each text outside disabled controls with its RGB color and background. */
export function listTextColors() {
  function parseOpaqueColor(color) {
    const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
    return alpha === 1 ? [red, green, blue] : null;
  }

  function findBackground(view) {
    // A sheet draws its background in a first child that fills it.
    const firstChild = view.firstElementChild;
    const isFilled =
      firstChild?.offsetWidth >= view.offsetWidth &&
      firstChild.offsetHeight >= view.offsetHeight;
    const background = [isFilled && firstChild, view]
      .filter(Boolean)
      .map(layer => parseOpaqueColor(getComputedStyle(layer).backgroundColor))
      .find(Boolean);
    return background ?? findBackground(view.parentElement);
  }

  return [...document.querySelectorAll('#root [dir]')]
    .filter(
      element =>
        element.checkVisibility() &&
        // Paper sizes the gap in an input's outline with transparent text.
        getComputedStyle(element).color !== 'rgba(0, 0, 0, 0)' &&
        !element.closest(
          '[aria-hidden="true"], [aria-disabled="true"], .pdf-container',
        ),
    )
    .map(element => ({
      text: element.value ?? element.textContent,
      color: parseOpaqueColor(getComputedStyle(element).color),
      background: findBackground(element),
    }));
}
