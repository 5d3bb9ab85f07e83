import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import ContentColumn from './ContentColumn';

/** Holds the controls that stay above a screen's list, inside the gutters. */
function Toolbar({ children }) {
  return <ContentColumn style={styles.toolbar}>{children}</ContentColumn>;
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 10,
  },
});

export default Toolbar;
