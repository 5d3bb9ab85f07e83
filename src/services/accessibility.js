import { AccessibilityInfo, useWindowDimensions } from 'react-native';

function onScreenReaderChange(handler) {
  const subscription = AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    handler,
  );
  return () => subscription.remove();
}

function announce(text) {
  // Without queue, VoiceOver speaks only the last of a form's error messages.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

function useFontScale() {
  return useWindowDimensions().fontScale;
}

export const accessibility = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  onScreenReaderChange,
  announce,
  moveFocus: hostInstance =>
    AccessibilityInfo.sendAccessibilityEvent(hostInstance, 'focus'),
  useFontScale,
};
