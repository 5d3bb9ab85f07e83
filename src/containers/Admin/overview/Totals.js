import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '../../../components/Caption';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { formatNumber, joinLabel } from '../../../utils/format';

const TOTAL_NAMES = ['activeLoanCount', 'waitingHoldCount', 'readerCount'];

function TotalCard({ label, value }) {
  return (
    <Card
      accessible
      role="group"
      aria-label={joinLabel([label, value])}
      style={styles.card}>
      <Text variant="pageTitle">{value}</Text>
      <Caption>{label}</Caption>
    </Card>
  );
}

/** The cards wrap when large text or a long number needs more than a third. */
function Totals({ overview }) {
  const { t } = useTranslation('admin');

  return (
    <View style={styles.row}>
      {TOTAL_NAMES.map(name => (
        <TotalCard
          key={name}
          label={t(`overview.totals.${name}`)}
          value={formatNumber(overview[name])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, minWidth: '30%', padding: 13 },
});

export default Totals;
