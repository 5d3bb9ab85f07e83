import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Text from './Text';

const FONT_SIZE_RATIO = 0.135;

/** Cover artwork made from a title; every measure is a share of `width`. */
function TypesetCover({ text, color, width, align = 'left' }) {
  const { colors } = useTheme();
  const fontSize = width * FONT_SIZE_RATIO;

  return (
    <View
      style={[
        styles.cover,
        align === 'right' && styles.alignedRight,
        { padding: width * 0.1, backgroundColor: color },
      ]}>
      <Text
        variant="bookTitle"
        color="onHeroContainer"
        allowFontScaling={false}
        numberOfLines={6}
        style={{ fontSize, lineHeight: fontSize * 1.25, textAlign: align }}>
        {text}
      </Text>
      <View
        style={{
          width: width * 0.28,
          height: width * 0.035,
          backgroundColor: colors.accent,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'space-between' },
  alignedRight: { alignItems: 'flex-end' },
});

export default TypesetCover;
