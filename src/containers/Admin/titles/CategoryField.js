import { useEffect, useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/OptionSheet';
import Text from '../../../components/Text';
import { useErrorMessage } from '../../../components/useErrorMessage';
import { useCategories } from '../../../store/catalog';
import SelectField from '../editor/SelectField';

function NoCategories({ query }) {
  const { t } = useTranslation('admin');
  const getErrorMessage = useErrorMessage();

  if (query.error) {
    return (
      <>
        <Notice message={getErrorMessage(query.error)} />
        <Button label={t('common:retry')} onPress={query.refetch} />
      </>
    );
  }
  return (
    <Text color="onSurfaceVariant">
      {query.isLoading ? t('common:loading') : t('categories.empty.message')}
    </Text>
  );
}

function CategoryField({ control }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const route = useRoute();
  const categories = useCategories();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const { value, onChange } = field;
  // The category editor sets this parameter on the route that opened it.
  const createdCategoryId = route.params?.createdCategoryId;

  useEffect(() => {
    if (createdCategoryId) {
      onChange(createdCategoryId);
    }
  }, [createdCategoryId, onChange]);

  function openCategoryEditor() {
    setIsOpen(false);
    navigation.navigate('AdminCategory', { openerKey: route.key });
  }

  return (
    <>
      <SelectField
        label={t('title.fields.category')}
        valueLabel={categories.items.find(({ id }) => id === value)?.name}
        error={fieldState.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('title.fields.category')}
          options={categories.items.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}>
          {categories.items.length === 0 && <NoCategories query={categories} />}
          <Button
            mode="tonal"
            icon="plus"
            label={t('categories.add')}
            onPress={openCategoryEditor}
          />
        </OptionSheet>
      )}
    </>
  );
}

export default CategoryField;
