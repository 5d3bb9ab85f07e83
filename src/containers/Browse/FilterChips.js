import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { BOOK_FORMATS } from '../../constants';
import { useLanguages } from '../../store/catalog';
import { getLanguageName } from '../../utils/languageName';
import FilterChip from './FilterChip';

const SORT_ORDERS = ['newest', 'title', 'author'];

function FilterChips({ filters, onChange }) {
  const { t } = useTranslation('browse');
  const languages = useLanguages();

  const optionsByFilter = {
    sort: SORT_ORDERS.map(value => ({
      value,
      label: t(`sortOrders.${value}`),
    })),
    format: [
      { value: null, label: t('filters.anyFormat') },
      ...BOOK_FORMATS.map(value => ({
        value,
        label: t(`common:formats.${value}`),
      })),
    ],
    language: [
      { value: null, label: t('filters.anyLanguage') },
      ...languages.items.map(({ code }) => ({
        value: code,
        label: getLanguageName(code),
      })),
    ],
  };

  return (
    <ChipRow role="group" label={t('filters.title')}>
      <Chip
        role="checkbox"
        label={t('filters.available')}
        isSelected={Boolean(filters.available)}
        onPress={() => onChange({ available: filters.available ? null : true })}
      />
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={value => onChange({ [name]: value })}
        />
      ))}
    </ChipRow>
  );
}

export default FilterChips;
