import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { HIGHLIGHT_COLORS, SPACING } from '../../../theme';

function Quote({ text, colour, numberOfLines }) {
  if (text === '') {
    return null;
  }
  return (
    <View style={[styles.quote, { borderColor: HIGHLIGHT_COLORS[colour] }]}>
      <Text
        variant="quote"
        color="onSurfaceVariant"
        numberOfLines={numberOfLines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { borderStartWidth: 3, paddingStart: SPACING.md },
});

export default Quote;
