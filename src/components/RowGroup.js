import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import Card from './Card';
import Divider from './Divider';

/** A card that draws a divider between its rows. */
function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
});

export default RowGroup;
