/* The end padding keeps the button clear of the app's toolbar. */
div {
  padding-block: 40px 140px;
  text-align: center;
}

button {
  min-block-size: 48px;
  padding-block: 0.5em;
  padding-inline: 1.75em;
  border: 1px solid;
  border-radius: 2em;
  background: none;
  color: var(--reader-link);
  font:
    600 calc(14px * var(--reader-text-scale)) system-ui,
    sans-serif;
}

button:active {
  background: var(--reader-link);
  color: var(--reader-background);
}
