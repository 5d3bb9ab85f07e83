import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useServices } from '../ServicesContext';
import { OverlayContext } from './OverlayContext';

/**
 * Hosts sheets and dialogs. Android has no modal accessibility view, so the
 * screens are hidden from screen readers while an overlay is open. When the
 * last one closes, focus returns to the control that opened the first.
 */
function OverlayProvider({ children }) {
  const { accessibility } = useServices();
  const [overlayCount, setOverlayCount] = useState(0);
  const lastPressedRef = useRef(null);
  const hasOverlay = overlayCount > 0;

  useEffect(() => {
    if (!hasOverlay) {
      return undefined;
    }
    const openerRef = lastPressedRef.current;
    return () => {
      if (openerRef?.current) {
        accessibility.moveFocus(openerRef.current);
      }
    };
  }, [accessibility, hasOverlay]);

  const overlays = useMemo(
    () => ({
      recordPress(controlRef) {
        lastPressedRef.current = controlRef;
      },
      registerOverlay() {
        setOverlayCount(count => count + 1);
        return () => setOverlayCount(count => count - 1);
      },
    }),
    [],
  );

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View
          aria-hidden={hasOverlay}
          collapsable={false}
          style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default OverlayProvider;
