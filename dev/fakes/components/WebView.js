import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from './DeviceContext';
import { useProcessTermination } from './useProcessTermination';

// The bridge precedes the page's content security policy, as a native user script does.
// Messages from the app arrive on `window` on iOS and on `document` on Android.
function addBridge(html, platform) {
  const eventTarget = platform === 'ios' ? 'window' : 'document';
  const script = `
    window.ReactNativeWebView = { postMessage: data => parent.postMessage(String(data)) };
    addEventListener('message', event => {
      if (event.source === parent) {
        event.stopImmediatePropagation();
        ${eventTarget}.dispatchEvent(new MessageEvent('message', { data: event.data }));
      }
    }, true);`;
  return html.replace('<head>', `<head><script>${script}</script>`);
}

/** react-native-webview for `source={{html}}`, as an iframe. */
export default function WebView({ ref, ...props }) {
  const { state } = useDevice();
  const isTerminated = useProcessTermination(props);
  const frame = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: data => frame.current?.contentWindow.postMessage(String(data)),
    requestFocus: () => frame.current?.focus(),
  }));

  const handleMessage = useEffectEvent(({ source, data }) => {
    if (source === frame.current?.contentWindow) {
      props.onMessage({ nativeEvent: { data, url: props.source.baseUrl } });
    }
  });

  useLayoutEffect(() => {
    const listener = event => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View
      testID={props.testID ?? 'web-view'}
      style={[styles.container, props.containerStyle, props.style]}>
      {!isTerminated && (
        <iframe
          ref={frame}
          title={props['aria-label'] ?? 'Web view'}
          srcDoc={addBridge(props.source.html, state.get().platform)}
          style={{ width: '100%', height: '100%', border: 0 }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
