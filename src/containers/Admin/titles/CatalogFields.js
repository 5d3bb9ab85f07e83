import { useTranslation } from 'react-i18next';

import TextField from '../../../components/TextField';
import { getNextFieldProps } from '../../../utils/focusChain';
import { TITLE_LIMITS } from '../editor/fieldLimits';
import { getTextRules } from '../editor/fieldRules';
import CategoryField from './CategoryField';
import LevelsField from './LevelsField';

function CatalogFields({ form }) {
  const { t } = useTranslation('admin');
  const { control } = form;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('title.fields.title')}
        rules={getTextRules(t, TITLE_LIMITS.title)}
        autoCapitalize="words"
        {...getNextFieldProps(form, 'author')}
      />
      <TextField
        control={control}
        name="author"
        label={t('title.fields.author')}
        rules={getTextRules(t, TITLE_LIMITS.author)}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'publisher')}
      />
      <TextField
        control={control}
        name="publisher"
        label={t('title.fields.publisher')}
        rules={getTextRules(t, TITLE_LIMITS.publisher)}
        autoCapitalize="words"
      />
      <CategoryField control={control} />
      <LevelsField control={control} />
    </>
  );
}

export default CatalogFields;
