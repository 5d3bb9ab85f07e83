/* Precedes the book's stylesheets, which can override it. */

html {
  orphans: 2;
  widows: 2;
}

h1 {
  font-size: 1.5em;
}

h2 {
  font-size: 1.3em;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  break-after: avoid;
}

div,
p,
section {
  max-inline-size: 100%;
}

blockquote,
figure,
dd {
  margin-inline: 1.25em;
}

a {
  text-decoration-thickness: 1px;
  text-underline-offset: 0.15em;
}
