import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../components/BookCover';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { SPACING } from '../../theme';
import { joinLabel } from '../../utils/format';

function CategoryCard({ category, onPress }) {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const bookCount = t('books', { count: category.titleCount });
  const [frontTitle, backTitle] = category.coverTitles;

  return (
    <Card
      label={joinLabel([category.name, bookCount])}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.texts}>
        <Text variant="heading">{category.name}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {bookCount}
        </Text>
      </View>
      {frontTitle && !isLargeText && (
        <View style={styles.covers}>
          {backTitle && (
            <BookCover title={backTitle} width={58} style={styles.backCover} />
          )}
          <BookCover title={frontTitle} width={62} style={styles.frontCover} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 90, flexDirection: 'row', padding: 0 },
  texts: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: SPACING.md,
  },
  covers: { width: 126, height: 88, alignSelf: 'flex-end' },
  frontCover: {
    position: 'absolute',
    top: 14,
    start: 4,
    transform: [{ rotate: '-6deg' }],
  },
  backCover: {
    position: 'absolute',
    top: 22,
    start: 50,
    transform: [{ rotate: '9deg' }],
  },
});

export default CategoryCard;
