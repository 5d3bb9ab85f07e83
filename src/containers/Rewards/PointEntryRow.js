import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Caption from '../../components/Caption';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { SPACING } from '../../theme';
import { formatMediumDate, joinDetails } from '../../utils/format';

const TILES = {
  borrow: { icon: 'book-plus-outline', tone: 'primary' },
  finish: { icon: 'flag-checkered', tone: 'success' },
  redeem: { icon: 'gift-outline', tone: 'warning' },
  refund: { icon: 'undo-variant', tone: 'neutral' },
};

function PointEntryRow({ entry }) {
  const { t } = useTranslation('rewards');
  const isGain = entry.delta > 0;

  const amount = (
    <Text variant="heading" color={isGain ? 'success' : 'onSurfaceVariant'}>
      {t(isGain ? 'history.gain' : 'history.loss', {
        points: Math.abs(entry.delta),
      })}
    </Text>
  );

  return (
    <View accessible style={styles.row}>
      <Row leading={<IconTile {...TILES[entry.reason]} />} trailing={amount}>
        <Text variant="label" numberOfLines={2}>
          {entry.subject}
        </Text>
        <Caption>
          {joinDetails([
            t(`history.reasons.${entry.reason}`),
            formatMediumDate(entry.createdAt),
          ])}
        </Caption>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});

export default PointEntryRow;
