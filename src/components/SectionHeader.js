import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../theme';
import { joinLabel } from '../utils/format';
import Button from './Button';
import Text from './Text';

function SectionHeader({ title, actionLabel, onAction }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Button
          mode="text"
          label={actionLabel}
          aria-label={joinLabel([actionLabel, title])}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  title: { marginVertical: SPACING.xs },
  action: { marginHorizontal: -SPACING.md },
});

export default SectionHeader;
