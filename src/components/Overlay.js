import { useContext, useEffect, useEffectEvent } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal, useTheme } from 'react-native-paper';

import { OverlayContext } from './OverlayContext';

/** The modal layer of a sheet or dialog: backdrop, Android Back and escape. */
function Overlay({ label, isBackdropClear, onClose, children }) {
  const { colors } = useTheme();
  const { registerOverlay } = useContext(OverlayContext);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => registerOverlay(), [registerOverlay]);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        // React Native's View ignores aria-modal.
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={[
            StyleSheet.absoluteFill,
            !isBackdropClear && { backgroundColor: colors.backdrop },
          ]}
        />
        {children}
      </View>
    </Portal>
  );
}

export default Overlay;
