import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import QueryList from '../../components/QueryList';
import { useCategories } from '../../store/catalog';
import { SPACING } from '../../theme';
import CategoryCard from './CategoryCard';
import EmptyLibrary from './EmptyLibrary';
import LevelChips from './LevelChips';

function CategoryList({ level, onLevelChange }) {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  const categories = useCategories({ level });

  function openCategory(category) {
    navigation.navigate('Category', {
      categoryId: category.id,
      name: category.name,
      level,
    });
  }

  return (
    <QueryList
      query={categories}
      header={<LevelChips value={level} onChange={onLevelChange} />}
      renderItem={category => (
        <CategoryCard
          category={category}
          onPress={() => openCategory(category)}
        />
      )}
      empty={<EmptyLibrary onRefresh={categories.refetch} />}
      footer={
        categories.items.length > 0 && (
          <Button
            mode="outlined"
            label={t('allBooks')}
            onPress={() => navigation.navigate('Category', { level })}
            style={styles.allBooks}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  allBooks: { marginTop: SPACING.md },
});

export default CategoryList;
