import { useTranslation } from 'react-i18next';

import PointsPill from '../../components/PointsPill';
import Screen from '../../components/Screen';
import { usePointsBalance } from '../../store/points';

function ProfileScreen() {
  const { t } = useTranslation();
  const points = usePointsBalance();

  return (
    <Screen
      isTabRoot
      title={t('tabs.ProfileTab')}
      actions={<PointsPill points={points} />}
    />
  );
}

export default ProfileScreen;
