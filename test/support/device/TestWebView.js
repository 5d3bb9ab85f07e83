import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../../dev/fakes/components/DeviceContext';
import { useProcessTermination } from '../../../dev/fakes/components/useProcessTermination';

/** Jest has no browser engine, so the page is the function given to `setWebViewPage`. */
export default function TestWebView({ ref, ...props }) {
  const { controls } = useDevice();
  const isTerminated = useProcessTermination(props);
  const pageHandler = useRef(null);
  const emitMessage = useEffectEvent(data =>
    props.onMessage({ nativeEvent: { data } }),
  );

  useImperativeHandle(ref, () => ({
    postMessage: data => queueMicrotask(() => pageHandler.current?.(data)),
    requestFocus() {},
  }));

  useEffect(() => {
    if (isTerminated) {
      return undefined;
    }
    let isLoaded = true;
    pageHandler.current = controls.loadWebViewPage(data =>
      queueMicrotask(() => isLoaded && emitMessage(data)),
    );
    return () => {
      isLoaded = false;
      pageHandler.current = null;
    };
  }, [controls, isTerminated]);

  // The page's HTML would fill the output of a failed query.
  return <View testID="web-view" {...props} source={undefined} />;
}
