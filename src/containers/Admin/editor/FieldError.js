import { StyleSheet } from 'react-native';

import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useLargeText } from '../../../components/useLargeText';
import { SPACING } from '../../../theme';

/** The error beneath a field that is not a TextField. */
function FieldError({ error }) {
  const isLargeText = useLargeText();
  useAnnouncement(error?.message);

  if (!error) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color="error"
      style={[styles.message, !isLargeText && styles.indented]}>
      {error.message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs },
  indented: { paddingHorizontal: SPACING.lg },
});

export default FieldError;
