import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLargeText } from '../../components/useLargeText';
import { SPACING } from '../../theme';
import { joinDetails, joinLabel } from '../../utils/format';

/** A card that opens a row's editor. `status` holds optional Badge props. */
function SummaryCard({ leading, name, details, status, onPress }) {
  const isLargeText = useLargeText();

  return (
    <Card
      label={joinLabel([name, ...details, status?.label])}
      onPress={onPress}>
      <Row
        leading={leading}
        trailing={
          !isLargeText && <Icon name="chevron-right" color="onSurfaceVariant" />
        }>
        <Text variant="bookTitle" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
          {joinDetails(details)}
        </Text>
        {status && (
          <View style={styles.status}>
            <Badge {...status} />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xs },
});

export default SummaryCard;
