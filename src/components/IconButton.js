import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import { useAsyncAction } from './useAsyncAction';

function IconButton({
  icon,
  color,
  isDisabled,
  onPress,
  style,
  ...touchableProps
}) {
  const { run, isBusy } = useAsyncAction(onPress);

  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={run}
      style={[styles.button, (isDisabled || isBusy) && styles.dimmed, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dimmed: { opacity: 0.45 },
});

export default IconButton;
