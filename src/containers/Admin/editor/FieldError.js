import { StyleSheet } from 'react-native';

import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { SPACING } from '../../../theme';

/** The error beneath a field that is not a TextField. */
function FieldError({ error }) {
  useAnnouncement(error?.message);

  if (!error) {
    return null;
  }
  return (
    <Text variant="caption" color="error" style={styles.message}>
      {error.message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});

export default FieldError;
