import { AccessibilityInfo, Dimensions } from 'react-native';
import { renderHook } from '@testing-library/react-native';

import { accessibility } from '../../../src/services/accessibility';

it('sends a focus event to the host instance', () => {
  const hostInstance = {};

  accessibility.moveFocus(hostInstance);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    hostInstance,
    'focus',
  );
});

it('queues an announcement behind the current speech', () => {
  accessibility.announce('Enter your email');

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Enter your email', { queue: true });
});

it('removes the screen reader listener on unsubscribe', () => {
  const subscription = { remove: jest.fn() };
  AccessibilityInfo.addEventListener.mockReturnValue(subscription);
  const unsubscribe = accessibility.onScreenReaderChange(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

it('returns the system font scale', () => {
  const { result } = renderHook(accessibility.useFontScale);

  expect(result.current).toBe(Dimensions.get('window').fontScale);
});
