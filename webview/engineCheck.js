// A separate ES5 script, because an outdated engine cannot parse the main bundle.
// CSS nesting, which foliate-js needs, arrived in Android WebView 112 and iOS 16.5.
window.ReactNativeWebView.postMessage(
  JSON.stringify(
    CSS.supports('selector(&)')
      ? { type: 'ready' }
      : {
          type: 'failed',
          code: 'outdated_webview',
          message:
            'CSS nesting is unsupported: userAgent=' + navigator.userAgent,
        },
  ),
);
