import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../theme';
import Text from './Text';

const MAX_FONT_SIZE_RATIO = 0.135;
const MIN_FONT_SIZE_RATIO = 0.085;
// The font size, as a share of the width, at which one character fills a line.
const SINGLE_CHARACTER_RATIO = 1.26;
// Scripts from Thai onwards in Unicode mostly wrap without spaces.
const WORD_SEPARATOR_PATTERN = /[\s\u0e00-\uffff-]/;

/** Returns the largest ratio at which the longest word fits on one line. */
function getFontSizeRatio(text) {
  const wordLengths = text
    .split(WORD_SEPARATOR_PATTERN)
    .map(word => word.length);
  const ratio = SINGLE_CHARACTER_RATIO / Math.max(...wordLengths);
  return Math.min(Math.max(ratio, MIN_FONT_SIZE_RATIO), MAX_FONT_SIZE_RATIO);
}

/** Cover artwork made from a title; every measure is a share of `width`. */
function TypesetCover({ text, color, width, align = 'left' }) {
  const { colors } = useTheme();
  const fontSize = width * getFontSizeRatio(text);

  return (
    <View
      style={[
        styles.cover,
        align === 'right' && styles.alignedRight,
        {
          padding: width * 0.1,
          backgroundColor: color,
          // Separates a teal cover from a card of the same color.
          boxShadow: `inset 0 0 0 1px ${colors.heroTrack}`,
        },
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
  cover: {
    flex: 1,
    justifyContent: 'space-between',
    borderRadius: RADIUS.cover,
  },
  alignedRight: { alignItems: 'flex-end' },
});

export default TypesetCover;
