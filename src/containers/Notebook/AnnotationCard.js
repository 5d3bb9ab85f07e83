import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import { joinLabel } from '../../utils/format';
import Quote from '../Reader/annotations/Quote';

function AnnotationCard({ annotation, onPress }) {
  const { label, quote, note, colour } = annotation;

  return (
    <Card
      accessible
      label={joinLabel([label, quote, note])}
      onPress={onPress}
      style={styles.card}>
      {Boolean(label) && (
        <Text variant="labelSmall" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <Quote text={quote} colour={colour} />
      {Boolean(note) && <Text>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
});

export default AnnotationCard;
