import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { formatNumber } from '../../utils/format';

const CIRCLE = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 8 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const MAX_LARGE_NUMBER = 999;

function PointsRing({ points, fraction }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const size = useLargeText() ? 150 : 106;

  return (
    <View
      accessible
      role="img"
      aria-label={t('common:points', { count: points })}
      style={[styles.ring, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.heroTrack} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <Text
        variant={points > MAX_LARGE_NUMBER ? 'pageTitle' : 'screenTitle'}
        color="onHeroContainer">
        {formatNumber(points)}
      </Text>
      <Text variant="caption" color="onHeroContainer" style={styles.unit}>
        {t('pointsUnit', { count: points })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  unit: { marginTop: -6 },
});

export default PointsRing;
