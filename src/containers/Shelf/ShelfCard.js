import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import BookCover from '../../components/BookCover';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLargeText } from '../../components/useLargeText';
import { RADIUS, SPACING } from '../../theme';

/** The layout that loans and holds share. `badge` holds Badge props. */
function ShelfCard({ title, badge, actions, children }) {
  const { t } = useTranslation('shelf');
  const navigation = useNavigation();
  const isLargeText = useLargeText();

  const cover = (
    <Touchable
      label={t('aboutBook', { title: title.title })}
      onPress={() => navigation.navigate('Book', { titleId: title.id })}
      style={styles.cover}>
      <BookCover title={title} width={82} />
    </Touchable>
  );

  return (
    <Card>
      <Row align="flex-start" leading={cover}>
        <View accessible style={styles.summary}>
          <Text variant="bookTitle" numberOfLines={3}>
            {title.title}
          </Text>
          <Badge {...badge} />
          {children}
        </View>
        <View style={isLargeText ? styles.stackedActions : styles.actions}>
          {actions}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignSelf: 'flex-start',
    overflow: 'visible',
    borderRadius: RADIUS.cover,
  },
  summary: { gap: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    marginTop: SPACING.sm,
  },
  stackedActions: { gap: SPACING.sm, marginTop: SPACING.md },
});

export default ShelfCard;
