import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

// Titles start large, so they grow less than body text, as the system's do.
const MAX_FONT_SCALES = {
  display: 1.25,
  screenTitle: 1.3,
  pageTitle: 1.5,
  heading: 1.7,
  bookTitle: 1.8,
};

function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  style,
  ...textProps
}) {
  const { colors } = useTheme();

  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Paper sets the app's direction, which misplaces punctuation in Arabic titles.
  text: { flexShrink: 1, maxWidth: '100%', writingDirection: 'auto' },
  centered: { textAlign: 'center' },
});

export default Text;
