import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import OnlineButton from '../../../components/OnlineButton';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useToast } from '../../../components/useToast';
import { useReportActions } from '../../../store/admin/reports';
import { useNow } from '../../../store/time';
import { SPACING } from '../../../theme';

function ReportSheet({ onClose }) {
  const { t } = useTranslation('admin');
  const { showMessage } = useToast();
  const { saveUsageReport } = useReportActions();
  const [monthsAgo, setMonthsAgo] = useState(0);
  const month = subMonths(useNow(), monthsAgo);
  const monthName = format(month, 'MMMM yyyy');
  useAnnouncement(monthName);

  async function saveReport() {
    const isSaved = await saveUsageReport(format(month, 'yyyy-MM'));
    if (isSaved) {
      showMessage(t('report.saved'));
      onClose();
    }
  }

  return (
    <Sheet title={t('report.heading')} onClose={onClose}>
      <Text color="onSurfaceVariant">{t('report.message')}</Text>
      <Card color="surfaceVariant" style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t('report.previousMonth')}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <Text variant="bookTitle" isCentered style={styles.month}>
          {monthName}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('report.nextMonth')}
          isDisabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </Card>
      <OnlineButton
        icon="tray-arrow-down"
        label={t('report.save')}
        offlineReason={t('report.offline')}
        onPress={saveReport}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  month: { flex: 1 },
});

export default ReportSheet;
