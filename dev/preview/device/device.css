:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --inset-side: 0px;
}

:root[data-platform='android'] {
  --inset-top: 36px;
  --inset-bottom: 24px;
}

@media (orientation: landscape) and (max-height: 500px) {
  :root[data-platform='ios'] {
    --inset-top: 0px;
    --inset-bottom: 21px;
    --inset-side: 47px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A native text input draws no focus ring of its own. */
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures the insets as the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  pointer-events: none;
  /* Black over a light screen and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask:
    url('./statusTime.svg') left 28px top 58% no-repeat,
    url('./statusIcons.svg') right 28px top 58% no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 64px) 8px;
  height: 5px;
  border-radius: 3px;
}
