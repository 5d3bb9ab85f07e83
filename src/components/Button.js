import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useAsyncAction } from './useAsyncAction';

const MODES = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: {
    background: 'secondaryContainer',
    foreground: 'onSecondaryContainer',
  },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'error', foreground: 'onError' },
  outlined: { foreground: 'primary', border: 'outline' },
  outlinedOnHero: { foreground: 'onHeroContainer', border: 'onHeroContainer' },
  text: { foreground: 'primary' },
};

function getColorRoles(mode, isDisabled) {
  if (!isDisabled) {
    return MODES[mode];
  }
  return {
    background: mode === 'text' ? 'transparent' : 'surfaceDisabled',
    foreground: 'onSurfaceDisabled',
  };
}

/**
 * Paper's own button truncates its label and is below the minimum target size.
 * An `onPress` that returns a promise makes the button busy; see useAsyncAction.
 */
function Button({
  label,
  mode = 'filled',
  icon,
  isDisabled,
  isBusy,
  isCompact,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors, borderWidth } = useTheme();
  const action = useAsyncAction(onPress);
  const showsProgress = Boolean(isBusy) || action.isBusy;
  const {
    background = 'transparent',
    foreground,
    border,
  } = getColorRoles(mode, isDisabled);

  return (
    <Touchable
      label={label}
      aria-busy={showsProgress}
      isDisabled={isDisabled || isBusy}
      onPress={action.run}
      style={[
        styles.button,
        isCompact && styles.compact,
        mode === 'text' && (isCompact ? styles.compactText : styles.text),
        { backgroundColor: colors[background] },
        border && { borderWidth, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {showsProgress && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !showsProgress && (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <Text variant="label" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  compactText: { paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.6 },
});

export default Button;
