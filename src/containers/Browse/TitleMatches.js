import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import SectionHeader from '../../components/SectionHeader';
import SkeletonList from '../../components/SkeletonList';
import CatalogRow from './CatalogRow';

/** The first title and author matches of `query`, with a link to the rest. */
function TitleMatches({ query, titles }) {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();

  if (titles.isLoading) {
    return <SkeletonList rowCount={1} />;
  }
  if (titles.items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={t('search.titleMatches')}
        actionLabel={t('common:seeAll')}
        onAction={
          titles.hasNextPage
            ? () => navigation.navigate('Category', { query })
            : undefined
        }
      />
      {titles.items.map(title => (
        <CatalogRow key={title.id} title={title} />
      ))}
    </View>
  );
}

export default TitleMatches;
