import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { SPACING } from '../../../theme';

function DailyLoansSheet({ days, summary, onClose }) {
  const { t } = useTranslation('admin');

  return (
    <Sheet title={t('chart.heading')} onClose={onClose}>
      <Text color="onSurfaceVariant">{summary}</Text>
      <RowGroup>
        {[...days].reverse().map(({ date, loanCount }) => (
          <View key={date} accessible style={styles.row}>
            <Text variant="bodySmall">
              {format(parseISO(date), 'EEEE d MMMM')}
            </Text>
            <Text variant="label">
              {t('chart.loans', { count: loanCount })}
            </Text>
          </View>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

export default DailyLoansSheet;
