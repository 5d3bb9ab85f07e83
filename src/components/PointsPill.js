import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import { formatNumber } from '../utils/format';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function PointsPill({ points, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('points', { count: points });

  const pill = (
    <View style={[styles.pill, { backgroundColor: colors.tertiaryContainer }]}>
      <Icon name="star-four-points" size={15} color="onTertiaryContainer" />
      <Text
        variant="label"
        color="onTertiaryContainer"
        maxFontSizeMultiplier={1.4}>
        {formatNumber(points)}
      </Text>
    </View>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.inset}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  inset: { marginEnd: SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});

export default PointsPill;
