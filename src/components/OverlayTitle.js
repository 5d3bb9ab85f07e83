import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '../ServicesContext';
import Text from './Text';

// Screen readers ignore a focus request for a view that is still off screen.
const FOCUS_DELAY_MS = 350;

/** The heading of a sheet or dialog, which takes screen-reader focus. */
function OverlayTitle({ title, style }) {
  const { accessibility } = useServices();
  const headingRef = useRef(null);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => accessibility.moveFocus(headingRef.current),
      FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [accessibility]);

  return (
    <View ref={headingRef} accessible role="heading" style={style}>
      <Text variant="heading">{title}</Text>
    </View>
  );
}

export default OverlayTitle;
