import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CoverCarousel from '../../components/CoverCarousel';
import ErrorState from '../../components/ErrorState';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import { getCategoryRoute } from '../../utils/routes';
import EmptyLibrary from '../Browse/EmptyLibrary';

const SKELETON_COVER_COUNT = 3;

function NewArrivals({ query, onRetry }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  if (query.error) {
    return <ErrorState error={query.error} onRetry={onRetry} />;
  }
  if (!query.isLoading && query.items.length === 0) {
    return <EmptyLibrary onRefresh={onRetry} />;
  }
  return (
    <>
      <SectionHeader
        title={t('newArrivals')}
        actionLabel={t('common:seeAll')}
        onAction={() => navigation.navigate(...getCategoryRoute({}))}
      />
      {query.isLoading ? (
        <Skeleton style={styles.skeleton}>
          {Array.from({ length: SKELETON_COVER_COUNT }, (_, index) => (
            <SkeletonBlock key={index} width="30%" height={150} />
          ))}
        </Skeleton>
      ) : (
        <CoverCarousel
          titles={query.items}
          onSelect={title => navigation.navigate('Book', { titleId: title.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row' },
});

export default NewArrivals;
