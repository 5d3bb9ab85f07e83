import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const TITLE_WIDTHS = ['62%', '78%', '54%', '70%'];

function SkeletonCards() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map(titleWidth => (
        <Card key={titleWidth} style={styles.card}>
          <SkeletonBlock width={titleWidth} height={18} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="28%" height={22} radius={RADIUS.pill} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
});

export default SkeletonCards;
