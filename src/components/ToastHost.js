import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useServices } from '../ServicesContext';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';

const VISIBILITY_MS = 5000;
// Clears the tab bar or a footer, so that both stay reachable.
const BAR_CLEARANCE = 72;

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

// The library avoids the keyboard on iOS only.
function ToastHost() {
  const { KeyboardStickyView } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_TYPES}
        position="bottom"
        bottomOffset={Math.max(insets.bottom, SPACING.md) + BAR_CLEARANCE}
        avoidKeyboard={false}
        visibilityTime={VISIBILITY_MS}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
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
