import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import { getParagraphAlignment } from '../../utils/textDirection';

const COLLAPSED_LINE_COUNT = 5;
// Longer text exceeds COLLAPSED_LINE_COUNT even at the maximum content width.
const MAX_UNCOLLAPSED_LENGTH = 480;

function ExpandableText({ text }) {
  const { t } = useTranslation('book');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH;

  return (
    <View>
      <Text
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        style={{ textAlign: getParagraphAlignment(text) }}>
        {text}
      </Text>
      {isLong && (
        <Button
          mode="text"
          label={isExpanded ? t('showLess') : t('showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginStart: -SPACING.md },
});

export default ExpandableText;
