@import 'pdfjs-dist/web/pdf_viewer.css' layer(pdfjs);

:root {
  color-scheme: normal;
}

.pdf-container {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: auto;
}

.pdf-container .pdfViewer {
  margin: auto;
}

.pdf-container.is-paged .pdfViewer .page {
  margin: 0;
}

/* The preview does not serve pdf.js's annotation icons. */
.pdf-container .annotationLayer img {
  display: none;
}
