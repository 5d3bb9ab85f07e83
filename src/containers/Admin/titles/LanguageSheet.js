import { useState } from 'react';
import ISO6391 from 'iso-639-1';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import SearchField from '../../../components/SearchField';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useLanguages } from '../../../store/catalog';
import { getLanguageName } from '../../../utils/languageName';

// More would not fit above the keyboard.
const MAX_MATCH_COUNT = 9;

function findLanguageCodes(prefix) {
  return ISO6391.getAllCodes()
    .filter(code =>
      [ISO6391.getName(code), ISO6391.getNativeName(code)].some(name =>
        name.toLowerCase().startsWith(prefix),
      ),
    )
    .slice(0, MAX_MATCH_COUNT);
}

/** Offers the library's languages, and finds any other by name. */
function LanguageSheet({ languageTag, onSelect, onClose }) {
  const { t, i18n } = useTranslation('admin');
  const libraryCodes = useLanguages().items.map(({ code }) => code);
  const [text, setText] = useState('');
  const prefix = text.trim().toLowerCase();
  const selectedCode = languageTag?.toLowerCase().split('-')[0];
  const codes = prefix
    ? findLanguageCodes(prefix)
    : [...new Set([selectedCode ?? i18n.language, ...libraryCodes])];

  return (
    <Sheet title={t('title.fields.language')} onClose={onClose}>
      <SearchField
        isInSheet
        label={t('title.language.search')}
        value={text}
        onChange={setText}
      />
      <ChipRow label={t('title.fields.language')} isWrapped>
        {codes.map(code => (
          <Chip
            key={code}
            label={getLanguageName(code)}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
        <Chip
          label={t('title.language.none')}
          isSelected={!selectedCode}
          onPress={() => onSelect(null)}
        />
      </ChipRow>
      {codes.length === 0 && (
        <Text color="onSurfaceVariant">{t('title.language.noMatches')}</Text>
      )}
    </Sheet>
  );
}

export default LanguageSheet;
