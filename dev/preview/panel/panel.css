:root {
  --primary: #14403f;
  --muted: #525c5a;
  --outline: #cfc9bb;
  --column-height: calc(100dvh - 76px);
  accent-color: var(--primary);
  background: #dad6cd;
  color: #1b2322;
  font:
    13px/1.35 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
}

body {
  margin: 0;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  padding: 10px 20px;
  background: #faf7f1;
}

h1 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0 auto 0 0;
  font-size: 17px;

  img {
    width: 24px;
    padding: 3px;
    border-radius: 8px;
    background: var(--primary);
  }
  span {
    color: var(--muted);
    font-weight: 400;
  }
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 12px;
}

.phone {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 12px;

  iframe {
    max-height: max(560px, calc(var(--column-height) - 12px));
    border: 6px solid #1b2322;
    border-radius: 44px;
    background: var(--primary);
  }

  aside {
    display: grid;
    gap: 8px;
    grid-auto-rows: max-content;
    width: 300px;
    max-height: var(--column-height);
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

details {
  padding: 10px 12px;
  border-radius: 14px;
  background: #faf7f1;

  summary {
    font-weight: 600;
    cursor: pointer;
  }
  > div {
    display: grid;
    gap: 6px;
    margin-top: 8px;
  }
}

small {
  display: block;
  color: var(--muted);
  font-size: 11.5px;
}
time {
  font-weight: 500;
}
[role='alert'] {
  color: #a5281b;
}

button,
select {
  padding: 4px 7px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  white-space: nowrap;
  cursor: pointer;

  &:hover:enabled {
    border-color: var(--primary);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

select {
  width: 124px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;

  > span {
    margin-right: 8px;
  }
  button {
    flex-grow: 1;
  }
}

.toggles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px;
}
.toggle {
  display: flex;
  align-items: center;
  gap: 4px;
}

.tray {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 4px;
  max-height: 200px;
  overflow-y: auto;

  button {
    padding: 8px 12px;
    border-color: #f2b33d;
    border-radius: 14px;
    background: #fce7ba;
    text-align: start;
    white-space: normal;
  }

  strong {
    display: block;
  }
}

.activity {
  max-height: 160px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
