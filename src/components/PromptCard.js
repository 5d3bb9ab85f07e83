import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import Button from './Button';
import Card from './Card';
import Text from './Text';

/** Offers the first step on a screen that has no content of the user's yet. */
function PromptCard({ title, message, actionLabel, onAction }) {
  return (
    <Card color="heroContainer" style={styles.card}>
      <Text role="heading" variant="heading" color="onHeroContainer">
        {title}
      </Text>
      <Text variant="bodySmall" color="onHeroContainer">
        {message}
      </Text>
      <Button
        mode="accent"
        label={actionLabel}
        onPress={onAction}
        style={styles.action}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl },
  action: { alignSelf: 'flex-start', marginTop: SPACING.md },
});

export default PromptCard;
