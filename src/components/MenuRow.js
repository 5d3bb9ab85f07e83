import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../theme';
import { joinLabel } from '../utils/format';
import Badge from './Badge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useAsyncAction } from './useAsyncAction';
import { useLargeText } from './useLargeText';

/** `value` and `badge` are strings; a badge marks something that needs action. */
function MenuRow({ icon, label, value, badge, isDestructive, onPress }) {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const { run, isBusy } = useAsyncAction(onPress);

  return (
    <Touchable
      label={joinLabel([label, value, badge])}
      aria-busy={isBusy}
      onPress={run}
      style={styles.row}>
      {icon && !isLargeText && (
        <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
      )}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'error' : 'onSurface'}>{label}</Text>
        {Boolean(value) && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {value}
          </Text>
        )}
        {Boolean(badge) && <Badge tone="warning" label={badge} />}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-right" color="onSurfaceVariant" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default MenuRow;
