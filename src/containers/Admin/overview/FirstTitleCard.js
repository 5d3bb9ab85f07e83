import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PromptCard from '../../../components/PromptCard';

function FirstTitleCard() {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();

  return (
    <PromptCard
      title={t('overview.firstTitle.title')}
      message={t('titles.empty.message')}
      actionLabel={t('overview.firstTitle.action')}
      onAction={() => navigation.navigate('AdminTitle')}
    />
  );
}

export default FirstTitleCard;
