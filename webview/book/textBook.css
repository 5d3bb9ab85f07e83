h2 {
  display: flex;
  align-items: center;
  gap: 1em;
  margin: 2em 0 1.25em;
  font-size: 0.75em;
  font-weight: normal;
  letter-spacing: 0.04em;
}

h2::before,
h2::after {
  content: '';
  flex: 1;
  border-top: 1px solid;
  opacity: 0.25;
}

section:first-child h2 {
  margin-top: 0;
}

p {
  margin: 0 0 0.8em;
}
