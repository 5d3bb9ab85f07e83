import QueryContent from '../../../components/QueryContent';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import { RADIUS } from '../../../theme';

function FormSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={56} radius={RADIUS.input} />
      <SkeletonBlock height={56} radius={RADIUS.input} />
      <SkeletonBlock height={112} radius={RADIUS.input} />
    </Skeleton>
  );
}

/** Shows the loading or error state of an editor whose `query` has no data. */
function EditorLoader({ title, query }) {
  return (
    <Screen title={title}>
      <QueryContent query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

export default EditorLoader;
