import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import BookCover from '../../components/BookCover';
import MarkedText from '../../components/MarkedText';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useIsOnLoan } from '../../store/loans';
import { SPACING } from '../../theme';
import { joinLabel } from '../../utils/format';

function PassageCard({ title, passages }) {
  const navigation = useNavigation();
  const isOnLoan = useIsOnLoan(title.id);

  function openPassage(passage) {
    navigation.navigate(isOnLoan ? 'Reader' : 'Book', {
      titleId: title.id,
      passage,
    });
  }

  return (
    <RowGroup>
      <Touchable
        label={joinLabel([title.title, title.author])}
        onPress={() => navigation.navigate('Book', { titleId: title.id })}
        style={styles.row}>
        <Row leading={<BookCover title={title} width={36} />}>
          <Text variant="bookTitle" numberOfLines={2}>
            {title.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {title.author}
          </Text>
        </Row>
      </Touchable>
      {passages.map((passage, index) => (
        <Touchable
          key={index}
          label={joinLabel([passage.text, passage.label])}
          onPress={() => openPassage(passage)}
          style={styles.row}>
          <MarkedText text={passage.text} matches={passage.matches} />
          <Text variant="labelSmall" color="primary" numberOfLines={2}>
            {passage.label}
          </Text>
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default PassageCard;
