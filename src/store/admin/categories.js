import {
  createCategory,
  deleteCategory,
  getAdminCategory,
  reorderCategories,
  updateCategory,
} from '../../api/admin/categories';
import { useAccount } from '../StoreContext';
import { invalidateScope } from './invalidation';
import { useRowEditor } from './rowEditor';

const CATEGORY_RESOURCE = {
  scope: 'categories',
  listLoadedRows: queryClient =>
    queryClient.getQueryData(['categories', {}]) ?? [],
  getRow: getAdminCategory,
  createRow: createCategory,
  updateRow: updateCategory,
  deleteRow: deleteCategory,
};

export function useCategoryEditor(categoryId) {
  const { query, saveRow, deleteRow } = useRowEditor(
    CATEGORY_RESOURCE,
    categoryId,
  );
  return { query, saveCategory: saveRow, deleteCategory: deleteRow };
}

export function useCategoryActions() {
  const { client, queryClient } = useAccount();

  async function saveCategoryOrder(categoryIds) {
    await reorderCategories(client, categoryIds);
    await invalidateScope(queryClient, 'categories');
  }

  return { saveCategoryOrder };
}
