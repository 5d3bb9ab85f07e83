html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: manipulation;
  background: var(--reader-background);
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

/* Pages slide up to the screen's edges. Chromium drops taps just outside a narrower container. */
foliate-paginator::part(container) {
  grid-column: 1 / -1;
}
