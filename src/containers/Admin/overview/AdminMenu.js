import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MenuRow from '../../../components/MenuRow';
import RowGroup from '../../../components/RowGroup';
import { formatNumber } from '../../../utils/format';
import ReportSheet from './ReportSheet';

function AdminMenu({ overview }) {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { draftEventCount, pendingRedemptionCount } = overview;

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="book-multiple-outline"
          label={t('titles.heading')}
          value={formatNumber(overview.titleCount)}
          onPress={() => navigation.navigate('AdminTitles')}
        />
        <MenuRow
          icon="shape-outline"
          label={t('categories.heading')}
          value={formatNumber(overview.categoryCount)}
          onPress={() => navigation.navigate('AdminCategories')}
        />
        <MenuRow
          icon="calendar-outline"
          label={t('events.heading')}
          value={
            draftEventCount > 0 &&
            t('overview.drafts', { count: draftEventCount })
          }
          onPress={() => navigation.navigate('AdminEvents')}
        />
        <MenuRow
          icon="gift-outline"
          label={t('rewards.heading')}
          value={formatNumber(overview.rewardCount)}
          onPress={() => navigation.navigate('AdminRewards')}
        />
        <MenuRow
          icon="inbox-arrow-down-outline"
          label={t('redemptions.heading')}
          badge={
            pendingRedemptionCount > 0 &&
            t('overview.pending', { count: pendingRedemptionCount })
          }
          onPress={() => navigation.navigate('AdminRedemptions')}
        />
        <MenuRow
          icon="file-chart-outline"
          label={t('report.heading')}
          onPress={() => setIsReportOpen(true)}
        />
      </RowGroup>
      {isReportOpen && <ReportSheet onClose={() => setIsReportOpen(false)} />}
    </>
  );
}

export default AdminMenu;
