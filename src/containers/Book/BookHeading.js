import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import BookCover from '../../components/BookCover';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import { joinDetails } from '../../utils/format';

const VISIBLE_BACKDROP_HEIGHT = 162;

function BookHeading({ title }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const publisher = title.publisher === title.author ? null : title.publisher;

  // The backdrop extends above the content, where iOS overscroll reveals it.
  const backdropStyle = {
    top: -height,
    height: height + VISIBLE_BACKDROP_HEIGHT,
    width,
    backgroundColor: colors.coverBackdrop,
  };

  return (
    <View style={styles.heading}>
      <View style={[styles.backdrop, backdropStyle]} />
      <BookCover title={title} width={140} style={styles.cover} />
      <Text role="heading" variant="pageTitle" isCentered>
        {title.title}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
        {joinDetails([title.author, publisher])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, marginBottom: SPACING.xs },
  backdrop: { position: 'absolute' },
  cover: { marginBottom: 14 },
});

export default BookHeading;
