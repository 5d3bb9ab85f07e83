import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RADIUS } from '../theme';
import Icon from './Icon';

function ShelfArtwork({ icon, style }) {
  const { colors, borderWidth } = useTheme();

  return (
    <View aria-hidden style={style}>
      <Svg width={160} height={140} viewBox="0 0 160 140">
        <Circle cx={80} cy={70} r={70} fill={colors.surfaceVariant} />
        <Rect
          x={33}
          y={45}
          width={20}
          height={67}
          rx={3}
          fill={colors.primary}
        />
        <Rect
          x={56}
          y={33}
          width={24}
          height={79}
          rx={3}
          fill={colors.accent}
        />
        <Rect
          x={89}
          y={47}
          width={18}
          height={64}
          rx={3}
          fill={colors.secondary}
          transform="rotate(-15 98 79)"
        />
        <Path
          d="M38 54h10M62 44h12M62 51h12"
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Rect
          x={13}
          y={111}
          width={134}
          height={6}
          rx={3}
          fill={colors.primary}
        />
      </Svg>
      <View
        style={[
          styles.badge,
          {
            borderWidth,
            borderColor: colors.outlineVariant,
            backgroundColor: colors.surface,
          },
        ]}>
        <Icon name={icon} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    right: 0,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});

export default ShelfArtwork;
