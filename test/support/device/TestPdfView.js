import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../../dev/fakes/components/DeviceContext';

const PAGE_SIZE = { width: 420, height: 595 };

/** Supports uncompressed files, such as those that buildSamplePdf writes. */
function countPages(bytes) {
  const pageObjects = new TextDecoder()
    .decode(bytes)
    .match(/\/Type\s*\/Page\b/g);
  if (!pageObjects) {
    throw new Error(`No PDF page in byteLength=${bytes.length}`);
  }
  return pageObjects.length;
}

export default function TestPdfView({ ref, ...props }) {
  const { controls } = useDevice();
  const pageCount = useRef(0);
  const { uri } = props.source;

  const handleLoad = useEffectEvent(count => {
    pageCount.current = count;
    props.onLoadComplete?.(count, uri, PAGE_SIZE, []);
    props.onPageChanged?.(props.page ?? 1, count);
  });
  const handleError = useEffectEvent(error => props.onError?.(error));

  useImperativeHandle(ref, () => ({
    setPage: page =>
      queueMicrotask(() => props.onPageChanged?.(page, pageCount.current)),
  }));

  useEffect(() => {
    controls.readFile(uri).then(countPages).then(handleLoad, handleError);
  }, [controls, uri, props.page, props.scale]);

  return <View testID="pdf-view" {...props} />;
}
