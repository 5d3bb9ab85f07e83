import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme';
import { joinLabel } from '../utils/format';
import BookCover from './BookCover';
import Carousel from './Carousel';
import Text from './Text';
import Touchable from './Touchable';
import { useLargeText } from './useLargeText';

function CoverCarousel({ titles, onSelect }) {
  const width = useLargeText() ? 170 : 100;

  return (
    <Carousel>
      {titles.map(title => (
        <Touchable
          key={title.id}
          label={joinLabel([title.title, title.author])}
          onPress={() => onSelect(title)}
          style={[styles.item, { width }]}>
          <BookCover title={title} width={width} />
          <Text variant="labelSmall" numberOfLines={2}>
            {title.title}
          </Text>
        </Touchable>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, borderRadius: RADIUS.cover, overflow: 'visible' },
});

export default CoverCarousel;
