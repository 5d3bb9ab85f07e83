import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLanguageName } from '../../../utils/languageName';
import SelectField from '../editor/SelectField';
import LanguageSheet from './LanguageSheet';

function LanguageField({ control }) {
  const { t } = useTranslation('admin');
  const { field } = useController({ control, name: 'language' });
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(code) {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('title.fields.language')}
        valueLabel={field.value && getLanguageName(field.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          languageTag={field.value}
          onSelect={selectLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default LanguageField;
