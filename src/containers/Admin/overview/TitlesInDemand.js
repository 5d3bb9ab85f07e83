import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BookCover from '../../../components/BookCover';
import SectionHeader from '../../../components/SectionHeader';
import SummaryCard from '../SummaryCard';

function TitlesInDemand({ titles }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('overview.inDemand')} />
      {titles.map(title => (
        <SummaryCard
          key={title.id}
          leading={<BookCover title={title} width={40} />}
          name={title.title}
          details={[
            t('overview.demand', {
              queueLength: title.queueLength,
              count: title.copiesTotal,
            }),
          ]}
          onPress={() =>
            navigation.navigate('AdminTitle', { titleId: title.id })
          }
        />
      ))}
    </>
  );
}

export default TitlesInDemand;
