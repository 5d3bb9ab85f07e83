import { useTranslation } from 'react-i18next';

import { useCategoryEditor } from '../../../store/admin/categories';
import EditorLoader from '../editor/EditorLoader';
import CategoryForm from './CategoryForm';

function CategoryEditorScreen({ route }) {
  const { t } = useTranslation('admin');
  const categoryId = route.params?.categoryId;
  const editor = useCategoryEditor(categoryId);
  const heading = categoryId ? t('category.edit') : t('category.new');

  if (categoryId && !editor.query.data) {
    return <EditorLoader title={heading} query={editor.query} />;
  }
  return <CategoryForm heading={heading} editor={editor} />;
}

export default CategoryEditorScreen;
