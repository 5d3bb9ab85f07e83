import { StyleSheet } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import { RADIUS } from '../../theme';

function BookSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={140} height={210} />
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock height={72} radius={RADIUS.card} />
      <SkeletonBlock height={140} radius={RADIUS.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center' },
});

export default BookSkeleton;
