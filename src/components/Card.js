import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../theme';
import Touchable from './Touchable';

function Card({
  color = 'surface',
  label,
  onPress,
  style,
  children,
  ...viewProps
}) {
  const { colors, borderWidth, isHighContrast } = useTheme();
  const hasBorder = color === 'surface' || isHighContrast;
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[color] },
    hasBorder && { borderWidth, borderColor: colors.outlineVariant },
    style,
  ];

  if (onPress) {
    return (
      <Touchable
        label={label}
        onPress={onPress}
        style={cardStyle}
        {...viewProps}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle} {...viewProps}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADIUS.card },
});

export default Card;
