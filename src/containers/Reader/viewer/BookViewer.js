import { useRef, useState } from 'react';

import { useReader } from '../ReaderContext';
import PdfViewer from './PdfViewer';
import WebViewer from './WebViewer';

// A book that exhausts the web view's memory would otherwise reload for ever.
const MAX_FAILED_OPEN_COUNT = 3;

/** Mounts the viewer for the book's format, and replaces a terminated one. */
function BookViewer() {
  const { title, book, channel, settings, zoom, isPdf, isTextView } =
    useReader();
  const [pdfDocument, setPdfDocument] = useState(null);
  const [webViewKey, setWebViewKey] = useState(0);
  const failedOpenCountRef = useRef(0);

  function replaceWebView({ wasOpen }) {
    failedOpenCountRef.current = wasOpen ? 0 : failedOpenCountRef.current + 1;
    if (failedOpenCountRef.current < MAX_FAILED_OPEN_COUNT) {
      setWebViewKey(key => key + 1);
    } else {
      channel.emitEvent('failed', { code: 'unreadable_book' });
    }
  }

  // The text view needs the outline, which only the PDF view can read.
  if (isPdf && (!isTextView || pdfDocument === null)) {
    return (
      <PdfViewer
        key={`${settings.mode}-${zoom}`}
        knownPageCount={pdfDocument?.pageCount ?? 1}
        onLoad={setPdfDocument}
      />
    );
  }

  const source = isPdf
    ? { format: 'text', language: title.language, ...pdfDocument }
    : { format: 'epub', size: book.size };
  return (
    <WebViewer key={webViewKey} source={source} onTerminate={replaceWebView} />
  );
}

export default BookViewer;
