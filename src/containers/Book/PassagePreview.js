import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import MarkedText from '../../components/MarkedText';
import Text from '../../components/Text';
import { SPACING } from '../../theme';

function PassagePreview({ passage }) {
  const { t } = useTranslation('book');

  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" color="tertiary">
        {t('opensAtPassage')}
      </Text>
      <MarkedText text={passage.text} matches={passage.matches} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: 14 },
});

export default PassagePreview;
