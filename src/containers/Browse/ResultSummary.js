import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCategories } from '../../store/catalog';
import { joinDetails } from '../../utils/format';
import { getLanguageName } from '../../utils/languageName';

function ResultSummary({ titles, filters }) {
  const { t } = useTranslation('browse');
  const { categoryId, level, query, sort, format, language, available } =
    filters;
  const categories = useCategories({ level }).items.filter(
    category => !categoryId || category.id === categoryId,
  );

  // The server counts titles by category and level only.
  function describeCount() {
    if (!titles.hasNextPage) {
      return t('common:books', { count: titles.items.length });
    }
    if (query || format || language || available || categories.length === 0) {
      return t('moreThan', { count: titles.items.length });
    }
    return t('common:books', {
      count: categories.reduce((sum, category) => sum + category.titleCount, 0),
    });
  }

  const summary = joinDetails([
    describeCount(),
    available && t('filters.available'),
    format && t(`common:formats.${format}`),
    language && getLanguageName(language),
    t(`sortOrders.${sort}`),
  ]);
  useAnnouncement(summary);

  return (
    <Text variant="bodySmall" color="onSurfaceVariant">
      {summary}
    </Text>
  );
}

export default ResultSummary;
