import { AccessibilityInfo, useWindowDimensions } from 'react-native';

function onScreenReaderChange(handler) {
  const subscription = AccessibilityInfo.addEventListener(
    'screenReaderChanged',
    handler,
  );
  return () => subscription.remove();
}

function useFontScale() {
  return useWindowDimensions().fontScale;
}

export const accessibility = {
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  onScreenReaderChange,
  announce: text => AccessibilityInfo.announceForAccessibility(text),
  moveFocus: hostInstance =>
    AccessibilityInfo.sendAccessibilityEvent(hostInstance, 'focus'),
  useFontScale,
};
