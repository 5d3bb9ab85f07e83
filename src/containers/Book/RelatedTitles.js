import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CoverCarousel from '../../components/CoverCarousel';
import SectionHeader from '../../components/SectionHeader';
import { useTitles } from '../../store/catalog';

const RELATED_TITLE_LIMIT = 10;

function RelatedTitles({ title }) {
  const { t } = useTranslation('book');
  const navigation = useNavigation();
  const { items } = useTitles({
    categoryId: title.categoryId,
    sort: 'newest',
    limit: RELATED_TITLE_LIMIT,
  });
  const relatedTitles = items.filter(item => item.id !== title.id);

  if (relatedTitles.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('related')} />
      <CoverCarousel
        titles={relatedTitles}
        onSelect={({ id }) => navigation.push('Book', { titleId: id })}
      />
    </>
  );
}

export default RelatedTitles;
