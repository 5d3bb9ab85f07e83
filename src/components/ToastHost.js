import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';

const VISIBILITY_MS = 5000;
// Clears the header, so that Back stays reachable while a toast shows.
const HEADER_OFFSET = 60;

function ToastCard({ icon, message }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
      <Icon name={icon} size={22} color="inversePrimary" />
      <Text variant="label" color="inverseOnSurface">
        {message}
      </Text>
    </View>
  );
}

// The library keeps a hidden toast mounted, where screen readers would find it.
const TOAST_TYPES = {
  success: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon="check-circle" message={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon="alert-circle" message={text1} />,
};

function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={TOAST_TYPES}
      topOffset={insets.top + HEADER_OFFSET}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '90%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.input,
  },
});

export default ToastHost;
