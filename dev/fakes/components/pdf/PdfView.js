import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { useDevice } from '../DeviceContext';

/** react-native-pdf for a file URI, drawn by pdf.js. */
export default function PdfView({ ref, ...props }) {
  const { source, page = 1, scale = 1, enablePaging, enableRTL } = props;
  const { state, controls } = useDevice();
  const host = useRef(null);
  const viewer = useRef(null);
  const emitEvent = useEffectEvent((name, ...values) =>
    props[name]?.(...values),
  );

  useImperativeHandle(ref, () => ({
    // A native command runs after the events that are already queued.
    setPage: pageNumber =>
      queueMicrotask(() => viewer.current?.setPage(pageNumber)),
  }));

  // Like the native view, this one reopens the file and returns to `page` when a prop changes.
  useEffect(() => {
    const controller = new AbortController();

    async function openFile() {
      const { openPdfViewer } = await import('./pdfViewer');
      viewer.current = await openPdfViewer(host.current, {
        bytes: await controls.readFile(source.uri),
        platform: state.get().platform,
        page,
        scale,
        enablePaging,
        enableRTL,
        emitEvent: (...values) => emitEvent(...values),
        signal: controller.signal,
      });
      const { pageCount, pageSize, tableContents } = viewer.current;
      emitEvent(
        'onLoadComplete',
        pageCount,
        source.uri,
        pageSize,
        tableContents,
      );
      emitEvent('onPageChanged', Math.min(page, pageCount), pageCount);
    }

    openFile().catch(error => {
      if (!controller.signal.aborted) {
        emitEvent('onError', error);
      }
    });
    return () => {
      controller.abort();
      viewer.current = null;
    };
  }, [controls, state, source.uri, page, scale, enablePaging, enableRTL]);

  return (
    <View ref={host} testID={props.testID ?? 'pdf-view'} style={props.style} />
  );
}
