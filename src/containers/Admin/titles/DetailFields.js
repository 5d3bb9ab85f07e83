import { useTranslation } from 'react-i18next';

import SectionHeader from '../../../components/SectionHeader';
import TextField from '../../../components/TextField';
import { getNextFieldProps } from '../../../utils/focusChain';
import { TITLE_LIMITS } from '../editor/fieldLimits';
import { getIntegerRules, getTextRules } from '../editor/fieldRules';
import LanguageField from './LanguageField';

function DetailFields({ form }) {
  const { t } = useTranslation('admin');
  const { control } = form;

  return (
    <>
      <SectionHeader title={t('title.details')} />
      <TextField
        control={control}
        name="description"
        label={t('editor.description')}
        rules={getTextRules(t, TITLE_LIMITS.description)}
        multiline
      />
      <LanguageField control={control} />
      <TextField
        control={control}
        name="publicationYear"
        label={t('title.fields.year')}
        rules={getIntegerRules(t, TITLE_LIMITS.publicationYear, {
          isOptional: true,
        })}
        inputMode="numeric"
        {...getNextFieldProps(form, 'isbn')}
      />
      <TextField
        control={control}
        name="isbn"
        label={t('title.fields.isbn')}
        helperText={t('title.fields.isbnHint')}
        rules={getTextRules(t, TITLE_LIMITS.isbn)}
        // An ISBN-10 can end in X, which the number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

export default DetailFields;
