const ACCEPTED_FILE_TYPES = { book: '.epub,.pdf', image: 'image/*' };

/** Opens the browser's file dialog and resolves to a File, or to null if cancelled. */
export function selectFile(kind) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_FILE_TYPES[kind];
    input.onchange = () => resolve(input.files[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Keyboard focus stands for screen reader focus, which never blurs a text input. */
export function moveFocus(element) {
  if (document.activeElement.matches('input, textarea')) {
    return;
  }
  if (!element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  element.focus({ preventScroll: true });
}
