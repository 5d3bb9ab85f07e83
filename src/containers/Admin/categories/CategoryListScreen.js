import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Text from '../../../components/Text';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useServices } from '../../../ServicesContext';
import { useCategoryActions } from '../../../store/admin/categories';
import { useCategories } from '../../../store/catalog';
import { useIsOffline } from '../../../store/connection';
import ListScreen from '../ListScreen';
import CategoryRow from './CategoryRow';

function CategoryListScreen() {
  const { t } = useTranslation('admin');
  const { accessibility } = useServices();
  const isOffline = useIsOffline();
  const categories = useCategories();
  const { saveCategoryOrder } = useCategoryActions();
  const { items } = categories;

  // One move at a time, because each starts from the order that the last one saved.
  const { run: moveCategory } = useAsyncAction(async (category, offset) => {
    const newIndex = items.indexOf(category) + offset;
    const ids = items.map(({ id }) => id).filter(id => id !== category.id);
    ids.splice(newIndex, 0, category.id);
    await saveCategoryOrder(ids);
    accessibility.announce(
      t('categories.moved', {
        name: category.name,
        position: newIndex + 1,
        total: ids.length,
      }),
    );
  });

  return (
    <ListScreen
      title={t('categories.heading')}
      addLabel={t('categories.add')}
      editorRoute="AdminCategory"
      query={categories}
      header={
        items.length > 0 && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {isOffline ? t('offline') : t('categories.hint')}
          </Text>
        )
      }
      empty={
        <EmptyState
          title={t('categories.empty.title')}
          message={t('categories.empty.message')}
        />
      }
      renderItem={category => (
        <CategoryRow
          category={category}
          canMoveUp={!isOffline && category.id !== items[0].id}
          canMoveDown={!isOffline && category.id !== items.at(-1).id}
          onMove={offset => moveCategory(category, offset)}
        />
      )}
    />
  );
}

export default CategoryListScreen;
