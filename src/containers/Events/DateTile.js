import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns/format';
import { useTheme } from 'react-native-paper';

import Text from '../../components/Text';
import { RADIUS, SPACING } from '../../theme';

function DateTile({ date }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.secondaryContainer }]}>
      <Text variant="overline" color="onSecondaryContainer">
        {format(date, 'MMM')}
      </Text>
      <Text variant="heading" color="onSecondaryContainer">
        {format(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
  },
});

export default DateTile;
