/* Follows the book's stylesheets. appearance.js sets the --reader variables. */

@namespace epub 'http://www.idpf.org/2007/ops';

html {
  /* foliate-js paints the page margins with this variable. */
  --theme-bg-color: var(--reader-background);
  background: var(--reader-background) !important;
  color-scheme: normal !important;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
}

body {
  width: auto !important;
  min-width: 0 !important;
  height: auto !important;
  padding-inline: 0 !important;
  color: var(--reader-text) !important;
  font-family: var(--reader-font-family) !important;
}

body * {
  background: none !important;
  columns: auto !important;
}

font {
  color: inherit !important;
}

a:any-link {
  color: var(--reader-link) !important;
}

mark {
  color: inherit;
  font-weight: bold;
}

body :not(pre, code, kbd, samp, tt, math, svg *) {
  font-family: inherit !important;
}

body,
p,
div,
li,
dd,
dt,
blockquote,
figcaption,
td,
th,
pre {
  line-height: var(--reader-line-height) !important;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  line-height: 1.25 !important;
}

sup,
sub {
  line-height: 0;
}

pre {
  white-space: pre-wrap !important;
}

canvas,
table {
  max-width: 100% !important;
}

[data-wide-content] {
  max-width: 100% !important;
  /* A scroll container cannot continue on the next page. */
  max-height: var(--reader-page-height) !important;
  overflow: auto !important;
}

table[data-wide-content] {
  display: block !important;
}

/* Diagrams and formulas are often black on a transparent background. */
body img,
body svg:not(:has(image)) {
  background: var(--reader-image-background) !important;
  color: var(--reader-image-text);
  filter: none !important;
}

/* Standard Ebooks labels such images, and they look better inverted. */
body img[epub|type~='se:image.color-depth.black-on-transparent'] {
  background: none !important;
  filter: var(--reader-image-filter) !important;
}

/* The padding enlarges the touch target and the margin keeps the layout. */
a[epub|type~='noteref'],
a[role~='doc-noteref'] {
  position: relative;
  margin: 0 -12px !important;
  padding: 12px 14px !important;
  line-height: 0;
  text-decoration: none;
}

/* Until it is loaded an image has no size, and all of them would fit on one page. */
img[data-deferred-path] {
  display: block;
  width: 100%;
  min-height: 16rem;
  visibility: hidden;
}

epub|case {
  display: none;
}

[tabindex='-1'] {
  outline: none;
}
