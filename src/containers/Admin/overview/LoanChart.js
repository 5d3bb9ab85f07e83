import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';

import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useNow } from '../../../store/time';
import { SPACING } from '../../../theme';
import { formatShortDate, joinLabel } from '../../../utils/format';
import DailyLoansSheet from './DailyLoansSheet';

const CHART_HEIGHT = 92;

function Bars({ days, highestCount }) {
  const { colors, isHighContrast } = useTheme();
  const lastDayColor = isHighContrast ? colors.primary : colors.accent;

  return (
    <View style={styles.bars}>
      {days.map(day => (
        <View
          key={day.date}
          style={[
            styles.bar,
            {
              height:
                (CHART_HEIGHT * day.loanCount) / Math.max(highestCount, 1),
              backgroundColor:
                day === days.at(-1) ? lastDayColor : colors.primary,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** Pressing the chart opens its text alternative. */
function LoanChart({ days }) {
  const { t } = useTranslation('admin');
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const counts = days.map(day => day.loanCount);
  const highestCount = Math.max(...counts);
  const highest = t('chart.highest', { highestCount });
  const total = t('chart.total', {
    count: counts.reduce((sum, count) => sum + count, 0),
    dayCount: days.length,
  });
  const lastDate = parseISO(days.at(-1).date);

  return (
    <>
      <Card
        label={joinLabel([t('chart.heading'), total, highest])}
        accessibilityHint={t('chart.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}>
        <View style={styles.labels}>
          <Text variant="bookTitle">{t('chart.heading')}</Text>
          <Caption>{highest}</Caption>
        </View>
        {highestCount === 0 && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {total}
          </Text>
        )}
        <Bars days={days} highestCount={highestCount} />
        <View style={styles.labels}>
          <Caption>{formatShortDate(parseISO(days[0].date))}</Caption>
          <Caption>
            {isSameDay(lastDate, now)
              ? t('chart.today')
              : formatShortDate(lastDate)}
          </Caption>
        </View>
      </Card>
      {isSheetOpen && (
        <DailyLoansSheet
          days={days}
          summary={total}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    marginTop: SPACING.xs,
  },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
  },
});

export default LoanChart;
