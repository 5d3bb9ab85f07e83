import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionHint from '../../../components/ActionHint';
import FormScreen from '../../../components/FormScreen';
import TextField from '../../../components/TextField';
import DestructiveAction from '../editor/DestructiveAction';
import EditorFooter from '../editor/EditorFooter';
import { CATEGORY_LIMITS } from '../editor/fieldLimits';
import { getTextRules } from '../editor/fieldRules';
import { useEditorForm } from '../editor/useEditorForm';

function CategoryForm({ heading, editor }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const openerKey = useRoute().params?.openerKey;
  const category = editor.query.data;
  const hasTitles = category?.titleCount > 0;
  const { form, closeEditor } = useEditorForm({ name: category?.name ?? '' });

  function notifyOpener(createdCategoryId) {
    navigation.dispatch({
      ...CommonActions.setParams({ createdCategoryId }),
      source: openerKey,
    });
  }

  async function saveCategory(values) {
    try {
      const { id } = await editor.saveCategory(values);
      if (openerKey) {
        notifyOpener(id);
      }
      closeEditor(t('category.saved'));
    } catch (error) {
      if (error.code !== 'duplicate_category') {
        throw error;
      }
      form.setError('name', { message: t('errors:duplicate_category') });
    }
  }

  async function deleteCategory() {
    await editor.deleteCategory();
    closeEditor(t('category.delete.done'));
  }

  return (
    <FormScreen
      title={heading}
      footer={<EditorFooter form={form} onSave={saveCategory} />}>
      <TextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        helperText={t('category.nameHint')}
        rules={getTextRules(t, CATEGORY_LIMITS.name, t('editor.nameRequired'))}
        autoFocus={!category}
      />
      {category && (
        <DestructiveAction
          label={t('category.delete.label')}
          title={t('category.delete.title')}
          message={t('category.delete.message', { name: category.name })}
          confirmLabel={t('editor.delete')}
          isDisabled={hasTitles}
          onConfirm={deleteCategory}
        />
      )}
      {hasTitles && <ActionHint>{t('errors:category_not_empty')}</ActionHint>}
    </FormScreen>
  );
}

export default CategoryForm;
