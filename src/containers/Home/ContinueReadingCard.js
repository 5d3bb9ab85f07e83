import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../components/BookCover';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useNow } from '../../store/time';
import { SPACING } from '../../theme';
import { formatDueCountdown } from '../../utils/dueDate';
import { formatPercent, joinLabel } from '../../utils/format';

function ContinueReadingCard({ loan, progress, onPress }) {
  const { t } = useTranslation('home');
  const now = useNow();
  const { title } = loan;
  const prompt = progress > 0 ? t('continueReading') : t('startReading');
  const progressText = t('common:percentRead', {
    percent: formatPercent(progress),
  });
  const dueText = formatDueCountdown(loan.dueAt, now, t);

  return (
    <Card
      color="heroContainer"
      label={joinLabel([
        prompt,
        title.title,
        title.author,
        progressText,
        dueText,
      ])}
      onPress={onPress}
      style={styles.card}>
      <Row leading={<BookCover title={title} width={88} />}>
        <Text variant="overline" color="accent">
          {prompt}
        </Text>
        <Text variant="heading" color="onHeroContainer" numberOfLines={2}>
          {title.title}
        </Text>
        <Text variant="caption" color="onHeroContainer" numberOfLines={1}>
          {title.author}
        </Text>
        <ProgressBar value={progress} isOnHero style={styles.progress} />
        <View style={styles.details}>
          {[progressText, dueText].map(text => (
            <Text key={text} variant="caption" color="onHeroContainer">
              {text}
            </Text>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  progress: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

export default ContinueReadingCard;
