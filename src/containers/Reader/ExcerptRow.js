import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Divider from '../../components/Divider';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { joinDetails, joinLabel } from '../../utils/format';
import { formatProgress } from './positionLabels';

/**
 * A bookmark, note or search result: its location above `children`, which
 * screen readers hear as `spokenText`, and an optional `action` beside it.
 */
function ExcerptRow({
  location,
  progress,
  spokenText,
  action,
  onPress,
  children,
}) {
  const { t } = useTranslation('reader');
  const percent = progress !== null && formatProgress(t, progress);

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          label={joinLabel([spokenText, location, percent])}
          onPress={onPress}
          style={styles.content}>
          <Text variant="labelSmall" color="onSurfaceVariant">
            {joinDetails([location, percent])}
          </Text>
          {children}
        </Touchable>
        {action}
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  content: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE + SPACING.md,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
  },
});

export default ExcerptRow;
