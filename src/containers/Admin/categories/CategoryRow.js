import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { useLargeText } from '../../../components/useLargeText';
import { SPACING } from '../../../theme';
import { joinLabel } from '../../../utils/format';

function CategoryRow({ category, canMoveUp, canMoveDown, onMove }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const { id, name } = category;
  const titleCount = t('categories.titleCount', { count: category.titleCount });

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Touchable
        label={joinLabel([name, titleCount])}
        onPress={() => navigation.navigate('AdminCategory', { categoryId: id })}
        style={[styles.summary, !isLargeText && styles.fill]}>
        <Text variant="bookTitle">{name}</Text>
        <Caption>{titleCount}</Caption>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          color="primary"
          label={t('categories.moveUp', { name })}
          isDisabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          color="primary"
          label={t('categories.moveDown', { name })}
          isDisabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
  },
});

export default CategoryRow;
