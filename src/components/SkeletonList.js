import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';
import Divider from './Divider';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const TITLE_WIDTHS = ['80%', '62%', '90%', '58%', '72%'];

function SkeletonList({ rowCount = TITLE_WIDTHS.length }) {
  return (
    <Skeleton style={styles.list}>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth, index) => (
        <Fragment key={titleWidth}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <SkeletonBlock width={66} height={99} />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} height={16} />
              <SkeletonBlock width="42%" height={12} />
              <SkeletonBlock width="52%" height={22} />
            </View>
          </View>
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACING.md },
  row: { flexDirection: 'row', gap: 14 },
  lines: { flex: 1, gap: SPACING.md },
});

export default SkeletonList;
