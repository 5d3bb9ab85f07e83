import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import Carousel from './Carousel';

/** Chips scroll sideways, or wrap onto more lines with `isWrapped`. */
function ChipRow({ label, role = 'radiogroup', isWrapped, children }) {
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, isWrapped && styles.wrapped]}>
      {children}
    </View>
  );

  return isWrapped ? chips : <Carousel>{chips}</Carousel>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
});

export default ChipRow;
