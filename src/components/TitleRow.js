import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../theme';
import { describeAvailability } from '../utils/availability';
import { joinLabel } from '../utils/format';
import Badge from './Badge';
import BookCover from './BookCover';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** `status` holds Badge props that replace the title's availability. */
function TitleRow({ title, isOnShelf, status, onPress }) {
  const { t } = useTranslation();
  const availability = isOnShelf
    ? { icon: 'book-check', label: t('availability.onShelf') }
    : describeAvailability(title, t);
  const badge = status ?? availability;
  const format = title.format && t(`formats.${title.format}`);

  return (
    <Touchable
      label={joinLabel([title.title, title.author, badge.label, format])}
      onPress={onPress}
      style={styles.row}>
      <Row align="flex-start" leading={<BookCover title={title} width={66} />}>
        <Text variant="bookTitle" numberOfLines={3}>
          {title.title}
        </Text>
        {Boolean(title.author) && (
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {title.author}
          </Text>
        )}
        <View style={styles.badges}>
          <Badge {...badge} />
          {format && <Badge label={format} />}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The row spans the gutters, so that its pressed state reaches the edges.
  row: {
    marginHorizontal: -SPACING.xl,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
  },
});

export default TitleRow;
