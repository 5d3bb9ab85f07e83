// pdf_viewer.mjs reads the global that pdfjs-dist defines.
import 'pdfjs-dist';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
  ScrollMode,
} from 'pdfjs-dist/web/pdf_viewer.mjs';

import { loadPdfDocument, readTableContents } from './pdfDocument';
import {
  addExternalLinkListener,
  addGestureListeners,
  addSelectionListener,
} from './pdfGestures';
import './pdfViewer.css';

// The Android view draws bitmaps and exposes no text.
const TEXT_LAYER_MODES = { android: 0, ios: 1 };

async function createViewer(
  host,
  pdf,
  { platform, enablePaging, scale, signal },
) {
  const container = host.appendChild(document.createElement('div'));
  container.className = enablePaging
    ? 'pdf-container is-paged'
    : 'pdf-container';
  container.style.touchAction = scale === 1 ? 'pan-y' : 'auto';
  container.tabIndex = 0;
  container.appendChild(document.createElement('div')).className = 'pdfViewer';

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    textLayerMode: TEXT_LAYER_MODES[platform],
    removePageBorders: true,
    abortSignal: signal,
  });
  signal.addEventListener('abort', () => {
    viewer.setDocument(null);
    container.remove();
  });

  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await new Promise(resolve => eventBus.on('pagesinit', resolve));
  viewer.scrollMode = enablePaging ? ScrollMode.PAGE : ScrollMode.VERTICAL;
  return viewer;
}

function fitToContainer(viewer, { enablePaging, scale, signal }) {
  function applyScale() {
    if (viewer.container.clientWidth > 0) {
      viewer.currentScaleValue = enablePaging ? 'page-fit' : 'page-width';
      viewer.currentScale *= scale;
    }
  }

  applyScale();
  const observer = new ResizeObserver(applyScale);
  observer.observe(viewer.container);
  signal.addEventListener('abort', () => observer.disconnect());
}

function forwardEvents(
  viewer,
  { platform, enablePaging, enableRTL, emitEvent, signal },
) {
  const { container, eventBus } = viewer;

  function turnPage(direction) {
    if (direction === (enableRTL ? 'right' : 'left')) {
      viewer.nextPage();
    } else {
      viewer.previousPage();
    }
  }

  eventBus.on('pagechanging', ({ pageNumber }) =>
    emitEvent('onPageChanged', pageNumber, viewer.pagesCount),
  );
  addExternalLinkListener(container, url => emitEvent('onPressLink', url));
  addGestureListeners(container, {
    onSwipe: direction => enablePaging && turnPage(direction),
    onTap: (x, y) =>
      emitEvent('onPageSingleTap', viewer.currentPageNumber, x, y),
    signal,
  });
  if (platform === 'ios') {
    addSelectionListener(container, {
      onChange: nativeEvent =>
        emitEvent('onTextSelectionChange', { nativeEvent }),
      signal,
    });
  }
}

/** Shows `options.bytes` inside the `host` element until `options.signal` aborts. */
export async function openPdfViewer(host, options) {
  const { bytes, page, platform, signal } = options;
  const pdf = await loadPdfDocument(bytes, signal);
  const tableContents = await readTableContents(pdf, platform);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  signal.throwIfAborted();

  const viewer = await createViewer(host, pdf, options);
  function setPage(pageNumber) {
    viewer.currentPageNumber = Math.min(Math.max(pageNumber, 1), pdf.numPages);
  }
  fitToContainer(viewer, options);
  setPage(page);
  forwardEvents(viewer, options);

  return {
    setPage,
    pageCount: pdf.numPages,
    pageSize: { width, height },
    tableContents,
  };
}
