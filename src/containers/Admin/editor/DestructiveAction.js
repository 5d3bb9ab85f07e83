import { StyleSheet } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useConfirm } from '../../../components/useConfirm';
import { useIsOffline } from '../../../store/connection';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';

/** A button that asks first. `dialogProps` are those of ConfirmDialog. */
function DestructiveAction({
  icon = 'delete-outline',
  label,
  isDisabled,
  ...dialogProps
}) {
  const confirm = useConfirm();
  const isBlocked = useIsOffline() || isDisabled;
  const color = isBlocked ? 'onSurfaceDisabled' : 'error';

  return (
    <Touchable
      label={label}
      isDisabled={isBlocked}
      onPress={() => confirm({ ...dialogProps, isDestructive: true })}
      style={styles.button}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});

export default DestructiveAction;
