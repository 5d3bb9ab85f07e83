import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../theme';

function HelpTopic({ question, answer }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <Touchable
        label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}>
        <Text>{question}</Text>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="onSurfaceVariant"
        />
      </Touchable>
      {isExpanded && (
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.answer}>
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

export default HelpTopic;
