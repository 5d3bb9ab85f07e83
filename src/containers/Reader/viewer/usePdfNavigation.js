import { useRef } from 'react';

import { useServices } from '../../../ServicesContext';
import { useReader } from '../ReaderContext';
import {
  buildPosition,
  buildPublication,
  findChapterPage,
  isPageInRange,
  resolveOpeningPage,
  resolveTargetPage,
} from './pdfDocument';
import { useViewerEvent } from './viewerHooks';

// On its way to a requested page, PDFKit also reports other pages, and in
// scroll mode it may never report the requested one.
const PAGE_REQUEST_TIMEOUT_MS = 500;

/** Implements the protocol's position commands and events for one PDF view. */
export function usePdfNavigation(pdfViewRef) {
  const { clock } = useServices();
  const { channel, getResumeTarget, settings } = useReader();
  const documentRef = useRef(null);
  const requestDeadlineRef = useRef(0);

  function getCurrentPage() {
    return Number(channel.getPosition().locator);
  }

  function reportPage(pageNumber, reason) {
    const position = buildPosition(documentRef.current, pageNumber);
    channel.emitEvent('positionChanged', { reason, position });
  }

  function showPage(pageNumber, reason) {
    if (isPageInRange(pageNumber, documentRef.current.pageCount)) {
      requestDeadlineRef.current = clock.getNow() + PAGE_REQUEST_TIMEOUT_MS;
      reportPage(pageNumber, reason);
      pdfViewRef.current.setPage(pageNumber);
    }
  }

  function goTo(target) {
    const pageNumber = resolveTargetPage(target, documentRef.current.pageCount);
    if (pageNumber === null) {
      channel.emitEvent('failed', { code: 'target_not_found' });
    } else {
      showPage(pageNumber, 'jump');
    }
  }

  useViewerEvent(channel, 'command', ({ type, target, direction }) => {
    if (documentRef.current === null) {
      return;
    }
    const page = getCurrentPage();
    if (type === 'goTo') {
      goTo(target);
    } else if (type === 'turnPage') {
      showPage(direction === 'next' ? page + 1 : page - 1, 'turn');
    } else if (type === 'turnChapter') {
      showPage(findChapterPage(documentRef.current, page, direction), 'jump');
    }
  });

  /** The native view returns to an earlier page when it reloads or resizes. */
  function restorePage() {
    if (documentRef.current !== null) {
      showPage(getCurrentPage(), 'reflow');
    }
  }

  function openDocument(pdfDocument) {
    documentRef.current = pdfDocument;
    channel.emitEvent('bookOpened', buildPublication(pdfDocument));
    showPage(
      resolveOpeningPage(getResumeTarget(), pdfDocument.pageCount),
      'open',
    );
  }

  function handlePageChanged(pageNumber) {
    if (!isPageInRange(pageNumber, documentRef.current?.pageCount ?? 0)) {
      return;
    }
    const distance = Math.abs(pageNumber - getCurrentPage());
    if (distance === 0) {
      requestDeadlineRef.current = 0;
    } else if (clock.getNow() >= requestDeadlineRef.current) {
      // A swipe moves one page, so a longer move is a link inside the PDF.
      const isLink = settings.mode === 'paged' && distance > 1;
      reportPage(pageNumber, isLink ? 'jump' : 'turn');
    }
  }

  return { openDocument, restorePage, handlePageChanged };
}
