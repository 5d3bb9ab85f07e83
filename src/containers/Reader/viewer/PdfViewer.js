import { useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../../../ServicesContext';
import { buildPageSelection } from '../annotations/buildPageSelection';
import { useReader } from '../ReaderContext';
import OpeningIndicator from '../status/OpeningIndicator';
import { flattenOutline, resolveOpeningPage } from './pdfDocument';
import { usePdfBookmarks } from './usePdfBookmarks';
import { usePdfNavigation } from './usePdfNavigation';

const EDGE_FRACTION = 0.2;
const FIT_WIDTH = 0;
const FIT_PAGE = 2;

/**
 * Shows the pages of a PDF. The native view reopens the file whenever a prop
 * changes, so its props are constant and the parent remounts it by `key`.
 */
function PdfViewer({ knownPageCount, onLoad }) {
  const { colors } = useTheme();
  const { PdfView, platform } = useServices();
  const { book, channel, settings, zoom, getResumeTarget } = useReader();
  const [initialPage] = useState(() =>
    resolveOpeningPage(getResumeTarget(), knownPageCount),
  );
  const pdfViewRef = useRef(null);
  const widthRef = useRef(0);
  const { openDocument, restorePage, handlePageChanged } =
    usePdfNavigation(pdfViewRef);
  const isPaged = settings.mode === 'paged';

  usePdfBookmarks(channel);

  function handleLayout({ nativeEvent }) {
    widthRef.current = nativeEvent.layout.width;
    restorePage();
  }

  function handleLoadComplete(pageCount, path, size, tableContents) {
    const outline = flattenOutline(tableContents, pageCount);
    openDocument({ pageCount, outline });
    onLoad({ pageCount, outline });
  }

  function handleTap(pageNumber, x) {
    // Android reports pixels and iOS reports points.
    const points = platform === 'android' ? x / PixelRatio.get() : x;
    const fraction = points / widthRef.current;
    if (isPaged && fraction < EDGE_FRACTION) {
      channel.sendCommand('turnPage', { direction: 'previous' });
    } else if (isPaged && fraction > 1 - EDGE_FRACTION) {
      channel.sendCommand('turnPage', { direction: 'next' });
    } else {
      channel.emitEvent('centerTapped');
    }
  }

  function handleSelectionChange({ nativeEvent }) {
    const quote = nativeEvent.text?.replace(/\s+/g, ' ').trim();
    channel.emitEvent('selectionChanged', {
      selection: quote
        ? buildPageSelection(channel.getPosition(), quote)
        : null,
    });
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}>
      <PdfView
        ref={pdfViewRef}
        source={{ uri: book.pdfUri }}
        page={initialPage}
        horizontal={isPaged}
        enablePaging={isPaged}
        fitPolicy={isPaged ? FIT_PAGE : FIT_WIDTH}
        scale={zoom / 100}
        renderActivityIndicator={() => <OpeningIndicator />}
        onLoadComplete={handleLoadComplete}
        onPageChanged={handlePageChanged}
        onPageSingleTap={handleTap}
        onTextSelectionChange={handleSelectionChange}
        onPressLink={url => channel.emitEvent('externalLinkTapped', { url })}
        onError={() => channel.emitEvent('failed', { code: 'unreadable_book' })}
        style={[styles.fill, { backgroundColor: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default PdfViewer;
