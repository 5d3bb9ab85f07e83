import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../theme';

/** Centers its children and caps their width on tablets and in landscape. */
function ContentColumn({ style, children }) {
  return <View style={[styles.column, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});

export default ContentColumn;
