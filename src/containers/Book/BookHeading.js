import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import BookCover from '../../components/BookCover';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../theme';

const VISIBLE_BACKDROP_HEIGHT = 162;
const MAX_LARGE_TITLE_LENGTH = 60;

function Credits({ title, isCentered }) {
  const publisher = title.publisher === title.author ? null : title.publisher;
  const isLong = title.title.length > MAX_LARGE_TITLE_LENGTH;

  return (
    <>
      <Text
        role="heading"
        variant={isLong ? 'heading' : 'pageTitle'}
        isCentered={isCentered}>
        {title.title}
      </Text>
      {Boolean(title.author) && (
        <Text variant="label" color="onSurfaceVariant" isCentered={isCentered}>
          {title.author}
        </Text>
      )}
      {Boolean(publisher) && (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          isCentered={isCentered}>
          {publisher}
        </Text>
      )}
    </>
  );
}

function BookHeading({ title, isCompact }) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();

  if (isCompact) {
    return (
      <Row leading={<BookCover title={title} width={88} />}>
        <Credits title={title} />
      </Row>
    );
  }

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
      <Credits title={title} isCentered />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, marginBottom: SPACING.xs },
  backdrop: { position: 'absolute' },
  cover: { marginBottom: 14 },
});

export default BookHeading;
